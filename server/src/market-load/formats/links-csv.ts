import { getMarketKey } from '../../catalog/ref-id';
import { InputError } from '../../common/input-error';
import { upsertRows } from '../../database/staged-rows';
import { readCsvTable, type TableRow } from '../files/csv-table';
import { OperatorLink } from '../linking/operator-link.entity';
import type { FileContext } from '../load-context';
import {
  getCsvRecord,
  parseFinish,
  parseOptionalWholeNumber,
  parseRefId,
} from './csv-fields';
import { getReplaceCondition } from './csv-storage';

export const LINK_COLUMNS = ['card_id', 'finish', 'product_id'];

/** A `product_id` that leaves the finish with no product. */
const NO_PRODUCT = 'none';
/** A `product_id` that withdraws an earlier link. */
const AUTOMATIC_PRODUCT = 'auto';

export async function loadLinks(
  text: string,
  context: FileContext,
): Promise<void> {
  const { database, report, changes } = context;
  const linksByProductId = new Map<number, OperatorLink>();

  function parseLink(row: TableRow): OperatorLink[] {
    const productText = row.getText('product_id').toLowerCase();
    // The doubtful-links command leaves the cell empty where it has no suggestion.
    if (productText === '') {
      return [];
    }
    const link: OperatorLink = {
      ...getCsvRecord(row, context),
      marketKey: getMarketKey(row.parseCell('card_id', parseRefId)),
      finish: row.parseCell('finish', parseFinish),
      productId: [NO_PRODUCT, AUTOMATIC_PRODUCT].includes(productText)
        ? null
        : row.parseCell('product_id', parseOptionalWholeNumber),
      isActive: productText !== AUTOMATIC_PRODUCT,
    };
    if (link.marketKey.startsWith('sealed:')) {
      throw new InputError(
        'card_id: A sealed product is its own Cardmarket product.',
      );
    }
    if (link.productId !== null) {
      const earlierLink = linksByProductId.get(link.productId);
      if (earlierLink && earlierLink.marketKey !== link.marketKey) {
        throw new InputError(
          `product_id: Line ${earlierLink.line} links ${link.productId} to another card, ${earlierLink.marketKey}.`,
        );
      }
      linksByProductId.set(link.productId, link);
    }
    return [link];
  }

  report.changedRowCount = await upsertRows(
    database,
    OperatorLink,
    readCsvTable(text, { requiredColumns: LINK_COLUMNS }, context, parseLink),
    getReplaceCondition('excluded'),
  );
  changes.haveProductsChanged ||= report.changedRowCount > 0;
}
