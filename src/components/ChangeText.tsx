import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../hooks/useFormatter';
import type { ColorName, TextVariant } from '../theme';
import AppText from './AppText';

export function getChangeColor(change: string | number): ColorName {
  if (Number(change) === 0) {
    return 'textSecondary';
  }
  return Number(change) > 0 ? 'gain' : 'loss';
}

interface ChangeTextProps {
  amountEur?: string | null;
  /** In percentage points. */
  percent?: string | number | null;
  /** Follows the figures, such as "today". */
  period?: string;
  variant?: TextVariant;
}

/** Shows a price move: `▲ €188.05 (2.3%) 7 days`. */
const ChangeText: FC<ChangeTextProps> = ({
  amountEur = null,
  percent = null,
  period,
  variant = 'caption',
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const signedValue = Number(amountEur ?? percent);
  const amountText =
    amountEur !== null && formatter.formatEuros(Math.abs(Number(amountEur)));
  // A compounded percentage can fall while the amount rises, if the vault grew in the period.
  const hasOppositeSigns = Number(percent) * signedValue < 0;
  const percentText =
    percent !== null &&
    (hasOppositeSigns || signedValue === 0
      ? formatter.formatSignedPercent(percent)
      : formatter.formatPercent(Math.abs(Number(percent))));
  const change = [
    amountText,
    amountText && percentText ? `(${percentText})` : percentText,
    period,
  ]
    .filter(Boolean)
    .join(' ');
  const color = getChangeColor(signedValue);

  if (signedValue === 0) {
    return (
      <AppText variant={variant} color={color}>
        {change}
      </AppText>
    );
  }
  const isUp = signedValue > 0;
  return (
    <AppText
      variant={variant}
      color={color}
      aria-label={t(isUp ? 'catalog.change.up' : 'catalog.change.down', {
        change,
      })}
    >
      {`${isUp ? '▲' : '▼'} ${change}`}
    </AppText>
  );
};

export default ChangeText;
