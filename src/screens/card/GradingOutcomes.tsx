import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { getChangeColor } from '../../components/ChangeText';
import ListRow from '../../components/ListRow';
import Banner from '../../components/states/Banner';
import {
  findLowestProfitableTier,
  listGradingOutcomes,
} from '../../domain/gradingOutcomes';
import { useFormatter } from '../../hooks/useFormatter';
import { formatTier } from '../../i18n/catalogLabels';
import {
  formatPriceAmount,
  formatPriceCaveat,
  markEstimate,
} from '../../i18n/priceLabels';
import type { PriceQuote } from '../../types/prices';

interface GradingOutcomesProps {
  /** One grader's prices, from its highest grade to its lowest. */
  gradedPrices: readonly PriceQuote[];
  rawPrice: PriceQuote;
  feeEur: string;
}

const GradingOutcomes: FC<GradingOutcomesProps> = ({
  gradedPrices,
  rawPrice,
  feeEur,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const outcomes = listGradingOutcomes(gradedPrices, rawPrice.valueEur, feeEur);
  const lowestTier = findLowestProfitableTier(outcomes);

  const describePrice = (price: PriceQuote): string =>
    [
      formatPriceAmount(formatter, price),
      formatPriceCaveat(t, formatter, price),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <View>
      <Banner
        tone={lowestTier ? 'info' : 'warning'}
        icon="scale-balance"
        message={
          lowestTier
            ? t('card.grading.lowestProfitable', {
                tier: formatTier(t, lowestTier),
              })
            : t('card.grading.noneProfitable')
        }
      />
      {outcomes.map(({ price, gainEur }) => (
        <ListRow
          key={price.tier}
          title={formatTier(t, price.tier)}
          subtitle={describePrice(price)}
          trailing={
            <AppText variant="bodyStrong" color={getChangeColor(gainEur)}>
              {markEstimate(
                formatter.formatSignedEuros(gainEur),
                rawPrice.estimateReason !== null,
              )}
            </AppText>
          }
        />
      ))}
      <AppText variant="footnote" color="textSecondary">
        {t('card.grading.explanation', { rawPrice: describePrice(rawPrice) })}
      </AppText>
    </View>
  );
};

export default GradingOutcomes;
