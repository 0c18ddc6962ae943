import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AmountRow from '../../components/AmountRow';
import ChangeText, { getChangeColor } from '../../components/ChangeText';
import Icon from '../../components/Icon';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme';
import type { VaultHistory } from '../../types/vault';

const MARK_ICON_SIZE = 13;

interface ChangeBreakdownProps {
  history: VaultHistory;
  /** The day to explain. Null explains the whole period. */
  pointIndex: number | null;
}

/** Lists the amounts that sum, to the cent, to the total above the chart. */
const ChangeBreakdown: FC<ChangeBreakdownProps> = ({ history, pointIndex }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { points, period } = history;
  const [previousPoint, point] =
    pointIndex === null ? [] : [points[pointIndex - 1], points[pointIndex]];
  const parts = point ?? period;
  // The row depends on the whole period, so that it does not come and go while scrubbing.
  const hasNewlyPriced = points.some(day => Number(day.newlyPricedEur) !== 0);
  // If the vault's size changed a lot, the compounded percentage can contradict the amount's sign.
  const showsPercent =
    !point &&
    Number(period.marketMovePercent) * Number(period.marketMoveEur) > 0;

  return (
    <View style={styles.rows}>
      <AmountRow
        label={t(point ? 'home.parts.previousDay' : 'home.parts.start')}
        amount={formatter.formatEuros(
          previousPoint?.totalEur ?? period.startTotalEur,
        )}
      />
      <AmountRow
        label={t('home.parts.market')}
        amount={formatter.formatSignedEuros(parts.marketMoveEur)}
        color={getChangeColor(parts.marketMoveEur)}
      >
        {showsPercent && <ChangeText percent={period.marketMovePercent} />}
      </AmountRow>
      <AmountRow
        label={t('home.parts.added')}
        amount={formatter.formatSignedEuros(parts.addedEur)}
      >
        <Icon name="circle-outline" size={MARK_ICON_SIZE} color="primary" />
      </AmountRow>
      <AmountRow
        label={t('home.parts.removed')}
        amount={formatter.formatSignedEuros(-Number(parts.removedEur))}
      >
        <Icon name="rhombus-outline" size={MARK_ICON_SIZE} color="text" />
      </AmountRow>
      {hasNewlyPriced && (
        <AmountRow
          label={t('home.parts.newlyPriced')}
          amount={formatter.formatSignedEuros(parts.newlyPricedEur)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { gap: SPACING.xs },
});

export default ChangeBreakdown;
