import type {
  ChartMark,
  ChartPoint,
} from '../../components/chart/chartGeometry';
import type { Schemas } from '../../types/api';

type HistoryPoint = Schemas['HistoryPointDto'];

/** A day with both purchases and sales takes the mark of the larger amount. */
function getMark(point: HistoryPoint): ChartMark | undefined {
  if (point.removedUnitCount === 0) {
    return point.addedUnitCount > 0 ? 'added' : undefined;
  }
  return Number(point.addedEur) > Number(point.removedEur)
    ? 'added'
    : 'removed';
}

export function toChartPoints(
  points: readonly HistoryPoint[],
  includesCost: boolean,
): ChartPoint[] {
  return points.map(point => ({
    date: point.date,
    valueEur: point.totalEur,
    costEur: includesCost ? point.costEur : null,
    mark: getMark(point),
  }));
}
