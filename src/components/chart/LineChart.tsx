import { type FC, memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme';
import AppText from '../AppText';
import {
  type ChartPoint,
  createChartGeometry,
  DEFAULT_PLOT_HEIGHT,
} from './chartGeometry';
import { describeChart, formatTickLabels, getAxisDates } from './chartLabels';
import ChartPlot from './ChartPlot';
import ChartScrubber from './ChartScrubber';
import ChartTooltip from './ChartTooltip';

const AXIS_TEXT_PROPS = {
  variant: 'footnote',
  color: 'textSecondary',
  maxFontSizeMultiplier: 1.15,
} as const;

interface LineChartProps {
  /** Keep the array's identity between renders. With no value in it, nothing is rendered. */
  points: readonly ChartPoint[];
  /** Names the values in the summary for screen readers. */
  label: string;
  height?: number;
  /** A stable callback for a parent that shows the scrubbed point itself, in place of the tooltip. */
  onScrub?(pointIndex: number | null): void;
}

const LineChart: FC<LineChartProps> = ({
  points,
  label,
  height = DEFAULT_PLOT_HEIGHT,
  onScrub,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const [tooltipIndex, setTooltipIndex] = useState<number | null>(null);
  const geometry = useMemo(
    () =>
      points.some(point => point.valueEur !== null)
        ? createChartGeometry(points, { width, height })
        : null,
    [points, width, height],
  );
  const handleScrub = useCallback(
    (pointIndex: number | null) => (onScrub ?? setTooltipIndex)(pointIndex),
    [onScrub],
  );

  if (!geometry) {
    return null;
  }
  const axisDates = getAxisDates(points);
  const tooltipPosition = geometry.positions.find(
    position => position.pointIndex === tooltipIndex,
  );
  const tooltipPoint = tooltipPosition && points[tooltipPosition.pointIndex];
  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(t, formatter, label, points)}
      style={styles.chart}
    >
      <View style={styles.plotColumn}>
        <View
          style={{ height }}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && (
            <>
              <ChartPlot geometry={geometry} width={width} height={height} />
              <ChartScrubber
                positions={geometry.positions}
                onScrub={handleScrub}
              />
            </>
          )}
          {tooltipPoint && (
            <ChartTooltip
              text={`${formatter.formatDate(tooltipPoint.date)} · ${formatter.formatEuros(Number(tooltipPoint.valueEur))}`}
              xRatio={tooltipPosition.x / width}
            />
          )}
        </View>
        <View style={axisDates.length > 1 ? styles.dates : styles.singleDate}>
          {axisDates.map(date => (
            <AppText key={date} {...AXIS_TEXT_PROPS}>
              {formatter.formatDate(date)}
            </AppText>
          ))}
        </View>
      </View>
      <View style={[styles.ticks, { height }]}>
        {formatTickLabels(formatter, geometry.ticks).map(tickLabel => (
          <AppText key={tickLabel} {...AXIS_TEXT_PROPS}>
            {tickLabel}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  plotColumn: { flex: 1 },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
  singleDate: { alignItems: 'center' },
  ticks: { alignItems: 'flex-end', justifyContent: 'space-between' },
});

export default memo(LineChart);
