import { type FC, memo, useId } from 'react';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { useColors } from '../../theme';
import { type ChartGeometry, PLOT_INSET, type PlotSize } from './chartGeometry';
import ChartMarks from './ChartMarks';

interface ChartPlotProps extends PlotSize {
  geometry: ChartGeometry;
}

const ChartPlot: FC<ChartPlotProps> = ({ geometry, width, height }) => {
  const colors = useColors();
  const gradientId = useId();
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.chart} stopOpacity={0.28} />
          <Stop offset={1} stopColor={colors.chart} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d={geometry.ticks.map(({ y }) => `M0,${y}H${width}`).join('')}
        stroke={colors.divider}
        strokeWidth={0.75}
      />
      <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
      {geometry.costPath ? (
        <Path
          d={geometry.costPath}
          fill="none"
          stroke={colors.outline}
          strokeWidth={1.25}
          strokeDasharray="4 4"
        />
      ) : null}
      <Path
        d={geometry.valuePath}
        fill="none"
        stroke={colors.chart}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {geometry.isolatedPositions.map(({ pointIndex, x, y }) => (
        <Circle key={pointIndex} cx={x} cy={y} r={3.5} fill={colors.chart} />
      ))}
      <ChartMarks marks={geometry.marks} baselineY={height - PLOT_INSET} />
    </Svg>
  );
};

// Scrubbing renders the chart's labels again, but not its paths.
export default memo(ChartPlot);
