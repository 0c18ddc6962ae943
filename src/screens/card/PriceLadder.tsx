import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import RowGroup from '../../components/RowGroup';
import { parseTier } from '../../domain/grading';
import type { TierPrice } from '../../types/prices';
import PriceLadderRow from './PriceLadderRow';

interface PriceLadderProps {
  prices: readonly TierPrice[];
  selectedTier: string;
  onSelect(tier: string): void;
}

const PriceLadder: FC<PriceLadderProps> = ({
  prices,
  selectedTier,
  onSelect,
}) => {
  const { t } = useTranslation();
  const maxValue = Math.max(...prices.map(price => Number(price.valueEur)));
  const hasGradedPrice = prices.some(price => parseTier(price.tier).grader);
  return (
    <RowGroup
      title={t('card.priceByGrade')}
      footnote={hasGradedPrice ? undefined : t('card.noGradedPrices')}
    >
      {prices.map(price => (
        <PriceLadderRow
          key={price.tier}
          price={price}
          barRatio={Number(price.valueEur) / maxValue}
          isSelected={price.tier === selectedTier}
          onPress={() => onSelect(price.tier)}
        />
      ))}
    </RowGroup>
  );
};

export default PriceLadder;
