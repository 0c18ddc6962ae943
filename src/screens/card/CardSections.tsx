import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/states/Banner';
import { findTierPrice } from '../../domain/tierPrices';
import CardSummary from './CardSummary';
import GradingCalculator from './GradingCalculator';
import MarketPanel from './MarketPanel';
import OwnedCopies from './OwnedCopies';
import PriceLadder from './PriceLadder';
import RecentSales from './RecentSales';
import SelectionChips, { type SelectionProps } from './SelectionChips';
import { formatTierName } from './tierLabels';

const CardSections: FC<SelectionProps> = selectionProps => {
  const { t } = useTranslation();
  const { card, tier, onSelectionChange } = selectionProps;
  const price = findTierPrice(card, tier);
  return (
    <>
      <CardSummary entry={card.entry} price={price}>
        <SelectionChips {...selectionProps} />
      </CardSummary>
      {!price && <Banner tone="info" message={t('card.noPriceHint')} />}
      {price && price.tier !== tier && (
        <Banner
          tone="info"
          message={t('card.fallbackHint', { tier: formatTierName(t, tier) })}
        />
      )}
      {price && <MarketPanel price={price} />}
      <OwnedCopies card={card} />
      {card.entry.refType === 'card' && card.tiers.length > 0 && (
        <PriceLadder
          prices={card.tiers}
          selectedTier={tier}
          onSelect={selectedTier => onSelectionChange({ tier: selectedTier })}
        />
      )}
      <GradingCalculator prices={card.tiers} />
      {price && price.recentSales.length > 0 && <RecentSales price={price} />}
      <AppText variant="footnote" color="textSecondary">
        {t('catalog.disclaimer')}
      </AppText>
    </>
  );
};

export default CardSections;
