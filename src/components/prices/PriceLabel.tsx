import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { formatPriceAmount, formatPriceCaveat } from '../../i18n/priceLabels';
import type { TextVariant } from '../../theme';
import type { PriceQuote } from '../../types/prices';
import AppText from '../AppText';

interface PriceLabelProps {
  price: PriceQuote | null;
  /** Shown in place of the unit price, such as the value of several copies. */
  valueEur?: string | null;
  variant?: TextVariant;
}

/** An amount over its caveat, for the trailing edge of a row. */
const PriceLabel: FC<PriceLabelProps> = ({
  price,
  valueEur,
  variant = 'bodyStrong',
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const caveat = formatPriceCaveat(t, formatter, price);
  return (
    <>
      <AppText variant={variant} align="right">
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
