import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { formatPriceAmount, formatPriceCaveat } from '../../i18n/priceLabels';
import type { PriceQuote } from '../../types/prices';
import AppText from '../AppText';

interface PriceLabelProps {
  price: PriceQuote | null;
  /** Shown in place of the unit price, such as the value of several copies. */
  valueEur?: string | null;
}

/** An amount over its caveat, for the trailing edge of a row. */
const PriceLabel: FC<PriceLabelProps> = ({ price, valueEur }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const caveat = formatPriceCaveat(t, formatter, price);
  return (
    <>
      <AppText variant="bodyStrong" align="right">
        {formatPriceAmount(
          formatter,
          price && { ...price, valueEur: valueEur ?? price.valueEur },
        )}
      </AppText>
      {caveat ? (
        <AppText variant="caption" color="textSecondary" align="right">
          {caveat}
        </AppText>
      ) : null}
    </>
  );
};

export default PriceLabel;
