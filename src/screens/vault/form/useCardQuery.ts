import type { QueryStatus } from '../../../components/states/StaleDataBanner';
import { catalogApi, useGetCardPricesQuery } from '../../../store/catalogApi';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/rootReducer';
import type { CatalogEntry } from '../../../types/catalog';
import type { CardPrices } from '../../../types/prices';

function selectCachedFinish(
  state: RootState,
  refId: string,
): string | undefined {
  const { endpoints, util } = catalogApi;
  return util
    .selectCachedArgsForQuery(state, 'getCardPrices')
    .find(
      args =>
        args.refId === refId &&
        endpoints.getCardPrices.select(args)(state).data,
    )?.finish;
}

/** Loads a card's entry and languages. Any finish has them, so a cached one is used if possible. */
export function useCardQuery(
  refId: string,
): QueryStatus & { currentData?: CardPrices } {
  const finish = useAppSelector(state => selectCachedFinish(state, refId));
  return useGetCardPricesQuery({ refId, finish });
}

/** Returns the printing `refId` of the card `entry`. Until that loads, it has the name of `entry`. */
export function usePrintingEntry(
  entry: CatalogEntry,
  refId: string,
): CatalogEntry {
  const printings = useCardQuery(entry.refId).currentData?.printings;
  const loadedEntry = useCardQuery(refId).currentData?.entry;
  const printing = printings?.find(candidate => candidate.refId === refId);
  return loadedEntry ?? { ...entry, ...printing };
}
