import { getMarketKey } from '../catalog/ref-id';
import { groupBy, splitIntoBatches } from '../common/collections';
import { decodeLayers, type MarketLayersRow } from './market-layers-query';
import type { PriceCoverage } from './price-coverage';
import type { PriceSeries } from './price-series';
import type { PriceTarget } from './price-target';
import { resolveSeries } from './series-resolution';

// The series of a batch this small are garbage before the collector has to move them.
const BATCH_SIZE = 150;

/** The encoded prices of some targets, all of one revision. */
export interface SeriesBatch {
  targets: readonly PriceTarget[];
  /** The targets of each market. `MarketLayersRow.groupIndex` refers to this list. */
  targetGroups: PriceTarget[][];
  rows: MarketLayersRow[];
  coverage: Pick<PriceCoverage, 'guideRanges' | 'newestMarketDay'>;
}

export function groupTargets(targets: readonly PriceTarget[]): PriceTarget[][] {
  return [
    ...groupBy(
      targets,
      ({ refId, finish }) => `${getMarketKey(refId)}|${finish ?? ''}`,
    ).values(),
  ];
}

/** Returns the series of each target, or null where it has no price. Equal targets share one. */
export function decodeBatch({
  targets,
  targetGroups,
  rows,
  coverage,
}: SeriesBatch): (PriceSeries | null)[] {
  const seriesByTarget = new Map<PriceTarget, PriceSeries | null>();
  for (const row of rows) {
    const layers = decodeLayers(row, coverage.guideRanges);
    const targetsByKey = groupBy(
      targetGroups[row.groupIndex],
      target => `${target.refId}|${target.tiers.join()}`,
    );
    for (const equalTargets of targetsByKey.values()) {
      const series = resolveSeries(
        equalTargets[0],
        row,
        layers,
        coverage.newestMarketDay,
      );
      equalTargets.forEach(target => seriesByTarget.set(target, series));
    }
  }
  return targets.map(target => seriesByTarget.get(target) ?? null);
}

/** Splits the indexes of `items` into batches of neighbouring markets, which share database pages. */
export function listIndexBatches(
  items: readonly { refId: string }[],
): number[][] {
  const indexesByKey = groupBy(items.keys(), index =>
    getMarketKey(items[index].refId),
  );
  const sortedIndexes = [...indexesByKey.keys()]
    .sort()
    .flatMap(key => indexesByKey.get(key)!);
  return [...splitIntoBatches(sortedIndexes, BATCH_SIZE)];
}
