// A sale is an event, so one that a new version of a file lacks has usually just aged out of an export.
import type { CalendarDate } from '../../common/calendar';
import { groupBy } from '../../common/collections';

/** Starts the key of a sale that has a `sale_id`. */
export const SALE_ID_PREFIX = 'id|';

const COMPARED_FIELDS = [
  'marketKey',
  'finish',
  'tier',
  'date',
  'originalPrice',
] as const;

/** A sale that only one of two versions of a file has. */
export interface UnsharedSale {
  saleKey: string;
  marketKey: string;
  finish: string;
  tier: string;
  date: CalendarDate;
  /** The currency and amount as written. */
  originalPrice: string;
  line: number;
  /** The number of shared sales above it, which locates it in both versions. */
  position: number;
}

export interface SalesDifference {
  /** Only in the previous version, in line order. */
  missingSales: readonly UnsharedSale[];
  /** Only in the new version, in line order. */
  addedSales: readonly UnsharedSale[];
  /** The new version has an invalid row that may be a new sale. */
  hasSkippedNewRow: boolean;
  sharedCount: number;
  firstSharedDate: CalendarDate | null;
  /** The latest date in the previous version. */
  previousLastDate: CalendarDate;
}

function isEditOf(
  sale: UnsharedSale,
  newSale: UnsharedSale,
  { sharedCount, previousLastDate }: SalesDifference,
): boolean {
  const changedFields = COMPARED_FIELDS.filter(
    field => sale[field] !== newSale[field],
  );
  if (sale.saleKey.startsWith(SALE_ID_PREFIX)) {
    // Another id is another sale, unless the previous version was cut off inside this id.
    return (
      changedFields.length === 0 &&
      newSale.saleKey.startsWith(sale.saleKey.slice(0, -1))
    );
  }
  if (sharedCount === 0) {
    return changedFields.every(field => field === 'originalPrice');
  }
  const mayBeRepeatSale =
    changedFields.includes('date') && newSale.date >= previousLastDate;
  return changedFields.length <= 1 && !mayBeRepeatSale;
}

/** Returns the missing sales whose row was edited in place. */
function listEditedSales(difference: SalesDifference): UnsharedSale[] {
  const groupByPosition = (
    sales: readonly UnsharedSale[],
  ): Map<number, UnsharedSale[]> => groupBy(sales, sale => sale.position);
  const addedSalesByPosition = groupByPosition(difference.addedSales);
  return [...groupByPosition(difference.missingSales)].flatMap(
    ([position, sales]) => {
      const newSales = addedSalesByPosition.get(position) ?? [];
      const insertedCount = newSales.length - sales.length;
      // Further rows may have been inserted below the edited ones, or above them.
      const isEdited =
        insertedCount >= 0 &&
        [0, insertedCount].some(offset =>
          sales.every((sale, index) =>
            isEditOf(sale, newSales[offset + index], difference),
          ),
        );
      return isEdited ? sales : [];
    },
  );
}

/**
 * Returns true if the new version is the previous one with rows edited or removed, and false if it
 * may be a new batch. Only a correction withdraws the missing sales.
 */
export function isCorrection(difference: SalesDifference): boolean {
  const { missingSales, addedSales, sharedCount, firstSharedDate } = difference;
  const editedSales = new Set(listEditedSales(difference));
  const removedSales = missingSales.filter(sale => !editedSales.has(sale));
  const hasNewSales =
    difference.hasSkippedNewRow || addedSales.length > editedSales.size;
  if (firstSharedDate === null) {
    // Two batches of one day can match row for row, but batches that span days cannot.
    const mayBeSameDayBatch =
      missingSales.length > 1 &&
      missingSales.every(sale => sale.date === difference.previousLastDate);
    return removedSales.length === 0 && !hasNewSales && !mayBeSameDayBatch;
  }
  // An export drops sales as it gains others, or from its first day. A truncated file drops its last rows.
  return removedSales.every(
    sale =>
      !hasNewSales &&
      sale.date > firstSharedDate &&
      sale.position < sharedCount,
  );
}
