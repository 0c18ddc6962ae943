import { z } from 'zod';
import { upsertRows } from '../../database/staged-rows';
import {
  optionalIdSchema,
  parseJsonDocument,
  readJsonEntries,
  textSchema,
} from '../files/json-records';
import { CardmarketProduct } from '../linking/cardmarket-product.entity';
import type { FileContext } from '../load-context';

const listSchema = z.object({ products: z.array(z.unknown()) });

const productSchema = z
  .object({
    idProduct: z.int32().positive(),
    name: textSchema.trim().min(1),
    idCategory: z.int32(),
    idExpansion: optionalIdSchema,
  })
  .transform((product): CardmarketProduct => ({
    id: product.idProduct,
    // Cardmarket's export doubles quotation marks.
    name: product.name.replaceAll('""', '"'),
    categoryId: product.idCategory,
    expansionId: product.idExpansion,
  }));

export async function loadProductList(
  text: string,
  { database, report, changes }: FileContext,
): Promise<void> {
  const { products } = parseJsonDocument(text, listSchema);
  report.changedRowCount = await upsertRows(
    database,
    CardmarketProduct,
    readJsonEntries(products, productSchema, report),
  );
  changes.haveProductsChanged ||= report.changedRowCount > 0;
}
