import { type FC, type PropsWithChildren, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LineChart from '../../components/chart/LineChart';
import Divider from '../../components/Divider';
import type { QueryStatus } from '../../components/states/StaleDataBanner';
import Surface from '../../components/Surface';
import ChartPlaceholder from '../../components/chart/ChartPlaceholder';
import { type QueryData, useDisplayedData } from '../../hooks/useDisplayedData';
import { createThemedStyles, SPACING } from '../../theme';
import type {
  HistoryRange,
  VaultHistory,
  VaultSummary,
} from '../../types/vault';
import ChangeBreakdown from './ChangeBreakdown';
import ChartControls from './ChartControls';
import CurrentValue from './CurrentValue';
import DayValue from './DayValue';
import { toChartPoints } from './historyPoints';

interface ValueCardProps extends PropsWithChildren {
  summary: VaultSummary;
  historyQuery: QueryStatus & QueryData<VaultHistory>;
  range: HistoryRange;
  onRangeChange(range: HistoryRange): void;
}

/** The vault's value, its chart, and the parts of its change over the period or the scrubbed day. */
const ValueCard: FC<ValueCardProps> = ({
  summary,
  historyQuery,
  range,
  onRangeChange,
  children,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const [showsCost, setShowsCost] = useState(true);
  const history = useDisplayedData(historyQuery);
  const chartPoints = useMemo(
    () => toChartPoints(history?.points ?? [], showsCost),
    [history, showsCost],
  );
  const scrubbedPoint =
    scrubIndex === null ? undefined : history?.points[scrubIndex];

  return (
    <Surface style={styles.card}>
      <View>
        <CurrentValue summary={summary} />
        {scrubbedPoint && (
          <View style={[StyleSheet.absoluteFill, styles.dayValue]}>
            <DayValue point={scrubbedPoint} />
          </View>
        )}
      </View>
      <View>
        {history ? (
          <LineChart
            label={t('home.collectionValue')}
            points={chartPoints}
            onScrub={setScrubIndex}
          />
        ) : (
          <ChartPlaceholder isLoading={historyQuery.isFetching} />
        )}
        <ChartControls
          range={range}
          onRangeChange={onRangeChange}
          showsCost={showsCost}
          onShowsCostChange={setShowsCost}
        />
        <Divider />
      </View>
      {history && <ChangeBreakdown history={history} pointIndex={scrubIndex} />}
      {children}
    </Surface>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { gap: SPACING.md },
  // It covers the current value, so that the chart does not move under the finger.
  dayValue: { backgroundColor: colors.surface },
}));

export default ValueCard;
