import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, curveStepAfter, line } from 'd3-shape';
import { toCents } from '../../domain/money';

export const DEFAULT_PLOT_HEIGHT = 132;
/** Keeps dots at the edges of the plot from being clipped. */
export const PLOT_INSET = 8;

const TICK_COUNT_HINT = 3;
// A narrower axis would repeat a label, or draw a move of one cent as a crash.
const MIN_AXIS_SPAN_CENTS = 4;
const MIN_AXIS_SPAN_RATIO = 0.01;

export type ChartMark = 'added' | 'removed';

export interface ChartPoint {
  /** `YYYY-MM-DD`, ascending. */
  date: string;
  /** Null leaves a gap in the line. */
  valueEur: string | null;
  costEur?: string | null;
  mark?: ChartMark;
}

export interface PlotSize {
  width: number;
  height: number;
}

/** The position of a point that has a value. */
export interface PlotPosition {
  pointIndex: number;
  x: number;
  y: number;
}

export interface ChartGeometry {
  valuePath: string;
  areaPath: string;
  costPath: string;
  positions: PlotPosition[];
  /** Points with no neighbour, which a line cannot show. */
  isolatedPositions: PlotPosition[];
  marks: Array<PlotPosition & { mark: ChartMark }>;
  /** Evenly spaced, from the top of the plot to its bottom. */
  ticks: Array<{ cents: number; y: number }>;
}

/** Returns round amounts in ascending order, of which the first and last enclose all points. */
function getTickCents(points: readonly ChartPoint[]): number[] {
  const amounts = points
    .flatMap(({ valueEur, costEur }) => [valueEur, costEur])
    .flatMap(amountEur => (amountEur ? toCents(amountEur) : []));
  const maximum = Math.max(0, ...amounts);
  const minimum = Math.min(maximum, ...amounts);
  const span = Math.max(
    maximum - minimum,
    maximum * MIN_AXIS_SPAN_RATIO,
    MIN_AXIS_SPAN_CENTS,
  );
  const start = Math.max(0, (minimum + maximum - span) / 2);
  return scaleLinear()
    .domain([start, start + span])
    .nice(TICK_COUNT_HINT)
    .ticks(TICK_COUNT_HINT);
}

/** `points` must not be empty. A single point is centred. */
export function createChartGeometry(
  points: readonly ChartPoint[],
  { width, height }: PlotSize,
): ChartGeometry {
  const tickCents = getTickCents(points);
  const baselineY = height - PLOT_INSET;
  const xScale = scaleLinear(
    [Date.parse(points[0].date), Date.parse(points[points.length - 1].date)],
    [PLOT_INSET, width - PLOT_INSET],
  );
  const yScale = scaleLinear(
    [tickCents[0], tickCents[tickCents.length - 1]],
    [baselineY, PLOT_INSET],
  );
  const hasValue = (point?: ChartPoint): boolean => Boolean(point?.valueEur);
  const getX = (point: ChartPoint): number => xScale(Date.parse(point.date));
  const getValueY = (point: ChartPoint): number =>
    yScale(toCents(point.valueEur ?? '0'));
  const getCostY = (point: ChartPoint): number =>
    yScale(toCents(point.costEur ?? '0'));

  const drawValue = line(getX, getValueY)
    .defined(hasValue)
    .curve(curveMonotoneX);
  const drawArea = area(getX, baselineY, getValueY)
    .defined(hasValue)
    .curve(curveMonotoneX);
  const drawCost = line(getX, getCostY)
    .defined(point => Boolean(point.costEur))
    .curve(curveStepAfter);
  const positions = points.flatMap((point, pointIndex) =>
    hasValue(point) ? { pointIndex, x: getX(point), y: getValueY(point) } : [],
  );

  return {
    valuePath: drawValue(points) ?? '',
    areaPath: drawArea(points) ?? '',
    costPath:
      points.length === 1 && points[0].costEur
        ? `M${PLOT_INSET},${getCostY(points[0])}H${width - PLOT_INSET}`
        : (drawCost(points) ?? ''),
    positions,
    isolatedPositions: positions.filter(
      ({ pointIndex }) =>
        !hasValue(points[pointIndex - 1]) && !hasValue(points[pointIndex + 1]),
    ),
    marks: positions.flatMap(position => {
      const { mark } = points[position.pointIndex];
      return mark ? { ...position, mark } : [];
    }),
    ticks: tickCents.map(cents => ({ cents, y: yScale(cents) })).reverse(),
  };
}

/** `positions` must not be empty. */
export function findNearestPosition(
  positions: readonly PlotPosition[],
  x: number,
): PlotPosition {
  'worklet';
  return positions.reduce((nearest, position) =>
    Math.abs(position.x - x) < Math.abs(nearest.x - x) ? position : nearest,
  );
}
