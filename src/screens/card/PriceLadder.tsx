import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import RowGroup from '../../components/RowGroup';
import { parseTier } from '../../domain/grading';
import type { TierPrice } from '../../types/prices';
import PriceLadderRow from './PriceLadderRow';

// A longer ladder would push the sections below it more than a screen away.
const MAX_EXPANDED_ROW_COUNT = 10;
const COLLAPSED_ROW_COUNT = 5;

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
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && prices.length > MAX_EXPANDED_ROW_COUNT;
  const visiblePrices = prices.filter(
    (price, index) =>
      !isCollapsed ||
      index < COLLAPSED_ROW_COUNT ||
      price.tier === selectedTier,
  );

  return (
    <RowGroup
      title={t('card.priceByGrade')}
      footnote={hasGradedPrice ? undefined : t('card.noGradedPrices')}
    >
      {visiblePrices.map(price => (
        <PriceLadderRow
          key={price.tier}
          price={price}
          barRatio={Number(price.valueEur) / maxValue}
          isSelected={price.tier === selectedTier}
          onPress={() => onSelect(price.tier)}
        />
      ))}
      {isCollapsed && (
        <Button
          variant="text"
          label={t('card.showAllTiers', { tierCount: prices.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
};

export default PriceLadder;
