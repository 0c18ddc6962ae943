import { splitIntoBatches } from '../common/collections';
import type { Database } from '../database/database';
import { formatKeyArray } from '../database/prepared-statements';
import { CardSet } from './card-set.entity';
import type {
  CatalogSubset,
  SnapshotCard,
  SnapshotImage,
  SnapshotProduct,
} from './catalog-snapshot';
import { Market } from './market.entity';
import { getMarketKey } from './ref-id';
import { SealedProduct } from './sealed-product.entity';

/** Bounds the time for which parsing rows blocks the event loop. */
const MARKET_BATCH_SIZE = 400;

type CardRow = Omit<SnapshotCard, 'set'>;

interface SubsetRows {
  sets: CardSet[];
  cards: CardRow[];
  sealedProducts: SealedProduct[];
  markets: Market[];
  images: SnapshotImage[];
}

function formatJsonArray(rowQuery: string): string {
  return `(SELECT coalesce(json_agg(selected), '[]') FROM (${rowQuery}) AS selected)`;
}

async function queryRows(
  database: Database,
  marketKeys: string[],
): Promise<SubsetRows> {
  const anyKey = `ANY(${formatKeyArray(1)}::text[])`;
  const [rows] = await database.query<SubsetRows>(
    `SELECT
       ${formatJsonArray(`
         SELECT ${database.getSelectList(CardSet)} FROM card_sets WHERE (language, id) IN (
           SELECT language, set_id FROM cards WHERE market_key = ${anyKey}
           UNION SELECT set_language, set_id FROM sealed_products WHERE ref_id = ${anyKey})`)} AS sets,
       ${formatJsonArray(`
         SELECT ref_id AS "refId", market_key AS "marketKey", language, set_id AS "setId",
           set_name AS "setName", set_official_count AS "setOfficialCount", number, name, rarity,
           illustrator, hp, dex_ids AS "dexIds"
         FROM cards WHERE market_key = ${anyKey} ORDER BY ref_id`)} AS cards,
       ${formatJsonArray(`
         SELECT ${database.getSelectList(SealedProduct)} FROM sealed_products
         WHERE ref_id = ${anyKey} ORDER BY ref_id`)} AS "sealedProducts",
       ${formatJsonArray(`
         SELECT ${database.getSelectList(Market)} FROM markets
         WHERE market_key = ${anyKey} ORDER BY market_key, finish_index`)} AS markets,
       ${formatJsonArray(`
         SELECT ref_id AS "refId", file_name AS "fileName", thumbnail_file_name AS "thumbnailFileName"
         FROM catalog_images WHERE market_key = ${anyKey} ORDER BY ref_id`)} AS images`,
    [marketKeys],
  );
  return rows;
}

function addToGroups<Item>(
  groups: Map<string, Item[]>,
  items: Item[],
  getKey: (item: Item) => string,
): void {
  for (const item of items) {
    const key = getKey(item);
    // Unlike `push`, `concat` reserves no spare capacity.
    groups.set(key, (groups.get(key) ?? []).concat(item));
  }
}

/** Builds a subset from batches of rows. Equal strings and sets are stored once. */
class SubsetBuilder {
  readonly subset = {
    cardsByMarketKey: new Map<string, SnapshotCard[]>(),
    sealedProductsByRefId: new Map<string, SnapshotProduct>(),
    marketsByKey: new Map<string, Market[]>(),
    imagesByMarketKey: new Map<string, SnapshotImage[]>(),
  };
  private readonly setsById = new Map<string, CardSet>();
  private readonly strings = new Map<string, string>();

  addSets(sets: readonly CardSet[]): void {
    for (const set of sets) {
      const id = `${set.language}:${set.id}`;
      this.setsById.set(id, this.setsById.get(id) ?? set);
    }
  }

  addRows(rows: SubsetRows): void {
    const { subset } = this;
    this.addSets(rows.sets);
    const cards = rows.cards.map(row => this.createCard(row));
    addToGroups(subset.cardsByMarketKey, cards, card => card.marketKey);
    addToGroups(subset.marketsByKey, rows.markets, market => market.marketKey);
    addToGroups(subset.imagesByMarketKey, rows.images, image =>
      getMarketKey(image.refId),
    );
    for (const product of rows.sealedProducts) {
      const set = this.setsById.get(`${product.setLanguage}:${product.setId}`);
      subset.sealedProductsByRefId.set(product.refId, { set, ...product });
    }
  }

  private createCard(row: CardRow): SnapshotCard {
    return {
      refId: row.refId,
      marketKey: this.internString(row.marketKey),
      language: row.language,
      set: this.setsById.get(`${row.language}:${row.setId}`),
      setId: this.internString(row.setId),
      setName: this.internString(row.setName),
      setOfficialCount: row.setOfficialCount,
      number: this.internString(row.number),
      name: this.internString(row.name),
      rarity: row.rarity && this.internString(row.rarity),
      illustrator: row.illustrator && this.internString(row.illustrator),
      hp: row.hp,
      dexIds: row.dexIds,
    };
  }

  private internString(text: string): string {
    const instance = this.strings.get(text) ?? text;
    this.strings.set(instance, instance);
    return instance;
  }
}

/** `marketKeys` has no duplicate. The result shares the objects in `knownSets`. */
export async function queryCatalogSubset(
  database: Database,
  marketKeys: readonly string[],
  knownSets: readonly CardSet[] = [],
): Promise<CatalogSubset> {
  const builder = new SubsetBuilder();
  builder.addSets(knownSets);
  for (const batch of splitIntoBatches(marketKeys, MARKET_BATCH_SIZE)) {
    builder.addRows(await queryRows(database, batch));
  }
  return builder.subset;
}
