// Writes a small market directory in the operator's formats. It does not depend on Jest.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { splitRefId } from '../../src/catalog/ref-id';
import { groupBy } from '../../src/common/collections';

type Amount = number | string;

export interface FixtureCard {
  /** `<language>:<set id>-<number>` */
  refId: string;
  name?: string;
  /** Finish keys, or each one's own Cardmarket product id by key. The default is `['normal']`. */
  finishes?: string[] | Record<string, number | null>;
  hasPlaceholderVariants?: boolean;
  /** The card-level Cardmarket product. */
  productId?: number;
  tcgplayerId?: number;
  rarity?: string;
  hp?: number;
  illustrator?: string;
  attacks?: string[];
}

export interface FixtureSet {
  id: string;
  /** The default is every language that has a card of the set, or else English. */
  language?: string;
  name?: string;
  abbreviation?: string;
  officialCount?: number;
  releaseDate?: string;
  expansionId?: number;
}

export interface FixtureProduct {
  productId: number;
  name: string;
  categoryId?: number;
  expansionId?: number;
}

interface FixtureRow {
  refId: string;
  finish?: string;
  /** The default is `raw_NM`, or `sealed`. */
  tier?: string;
  currency?: string;
  source?: string;
  isLanguageOnly?: boolean;
}

export interface FixturePrice extends FixtureRow {
  /** One row for each date. */
  trend: Record<string, Amount | null>;
  askLow?: Amount;
  soldAverage?: Amount;
  salesCount?: number;
}

export interface FixtureSale extends FixtureRow {
  date: string;
  price: Amount;
  saleId?: string;
  isWithdrawn?: boolean;
}

export interface FixtureMarket {
  cards?: FixtureCard[];
  sets?: FixtureSet[];
  /** Cardmarket's list of singles. */
  singles?: FixtureProduct[];
  sealed?: FixtureProduct[];
  prices?: FixturePrice[];
  /** Cardmarket guide rows by date. */
  guides?: Record<string, Record<string, number | null>[]>;
  sales?: FixtureSale[];
  /** Currency units per euro, by date and currency. */
  rates?: Record<string, Record<string, Amount>>;
  links?: { refId: string; finish?: string; productId: number | string }[];
  /** Further files by relative path. */
  files?: Record<string, string | Buffer>;
}

export const FIXTURE_SOURCE = 'Test data';

function splitCardId(refId: string) {
  const { prefix: language, id } = splitRefId(refId);
  const separatorIndex = id.lastIndexOf('-');
  return {
    language,
    id,
    setId: id.slice(0, separatorIndex),
    localId: id.slice(separatorIndex + 1),
  };
}

function createSetRecord(
  { sets = [] }: FixtureMarket,
  id: string,
  language: string,
) {
  const set =
    sets.find(
      candidate => candidate.id === id && candidate.language === language,
    ) ?? sets.find(candidate => candidate.id === id && !candidate.language);
  return {
    id,
    name: set?.name ?? `Set ${id}`,
    abbreviation: { official: set?.abbreviation },
    cardCount: { official: set?.officialCount ?? 100 },
    releaseDate: set?.releaseDate,
    thirdParty: { cardmarket: set?.expansionId },
  };
}

function createCardRecord(market: FixtureMarket, card: FixtureCard) {
  const { language, id, setId, localId } = splitCardId(card.refId);
  const { finishes = ['normal'] } = card;
  const variants = Array.isArray(finishes)
    ? finishes.map(finish => [finish, null] as const)
    : Object.entries(finishes);
  return {
    id,
    localId,
    name: card.name ?? `Card ${id}`,
    category: 'Pokemon',
    set: createSetRecord(market, setId, language),
    rarity: card.rarity ?? 'Common',
    hp: card.hp,
    illustrator: card.illustrator,
    attacks: card.attacks?.map(name => ({ name })),
    thirdParty: { cardmarket: card.productId, tcgplayer: card.tcgplayerId },
    variants_detailed: variants.map(([finish, cardmarket]) => {
      const [type, ...stamp] = finish.split('-');
      return {
        type,
        stamp,
        variantId: card.hasPlaceholderVariants ? 'generated' : finish,
        thirdParty: { cardmarket },
      };
    }),
  };
}

function formatJsonLines(records: object[]) {
  return records.map(record => `${JSON.stringify(record)}\n`).join('');
}

function createCatalogFiles(market: FixtureMarket) {
  const { cards = [], sets = [] } = market;
  const files: Record<string, string> = {};
  for (const [language, group] of groupBy(
    cards,
    card => splitCardId(card.refId).language,
  )) {
    files[`catalog/cards.${language}.jsonl`] = formatJsonLines(
      group.map(card => createCardRecord(market, card)),
    );
  }
  const cardIdsBySet = groupBy(
    cards.map(card => splitCardId(card.refId)),
    card => card.setId,
  );
  const printedSets = sets.flatMap(({ id, language }) => {
    const languages = language
      ? [language]
      : (cardIdsBySet.get(id)?.map(card => card.language) ?? ['en']);
    return [...new Set(languages)].map(code => ({ id, language: code }));
  });
  for (const [language, group] of groupBy(printedSets, set => set.language)) {
    files[`catalog/sets.${language}.jsonl`] = formatJsonLines(
      group.map(set => createSetRecord(market, set.id, language)),
    );
  }
  return files;
}

function getSealedCategory(name: string) {
  if (name.includes('Elite Trainer')) {
    return 1016;
  }
  return /Booster( Pack)?$/.test(name) ? 52 : 53;
}

function formatProducts(
  products: FixtureProduct[] = [],
  getCategory: (name: string) => number,
) {
  const entries = products.map(product => ({
    idProduct: product.productId,
    name: product.name,
    idCategory: product.categoryId ?? getCategory(product.name),
    idExpansion: product.expansionId,
  }));
  return entries.length > 0
    ? JSON.stringify({ version: 1, products: entries })
    : '';
}

export function formatGuide(date: string, priceGuides: object[]) {
  return JSON.stringify({
    version: 1,
    createdAt: `${date}T02:45:00+0200`,
    priceGuides,
  });
}

function formatCsv(records: object[] = []) {
  const columns = [...new Set(records.flatMap(Object.keys))];
  return records.length > 0
    ? stringify(records, { header: true, columns })
    : '';
}

function createMarketCells(row: FixtureRow, date: string) {
  return {
    card_id: row.refId,
    finish: row.finish,
    tier: row.tier ?? (row.refId.startsWith('sealed:') ? 'sealed' : 'raw_NM'),
    date,
    currency: row.currency ?? 'EUR',
    source: row.source ?? FIXTURE_SOURCE,
    language_only: String(row.isLanguageOnly ?? false),
  };
}

/** Returns the content of each file of `market` by relative path. */
export function createMarketFiles(market: FixtureMarket) {
  const files: Record<string, string> = {
    ...createCatalogFiles(market),
    'products/products_singles_6.json': formatProducts(
      market.singles,
      () => 51,
    ),
    'products/products_nonsingles_6.json': formatProducts(
      market.sealed,
      getSealedCategory,
    ),
    'products/links.csv': formatCsv(
      market.links?.map(link => ({
        card_id: link.refId,
        finish: link.finish,
        product_id: link.productId,
      })),
    ),
    'rates/eurofxref.csv': formatCsv(
      Object.entries(market.rates ?? {}).map(([date, rates]) => ({
        Date: date,
        ...rates,
      })),
    ),
    'prices/prices.csv': formatCsv(
      market.prices?.flatMap(price =>
        Object.entries(price.trend).map(([date, trend]) => ({
          ...createMarketCells(price, date),
          ask_low: price.askLow,
          trend,
          sold_avg: price.soldAverage,
          sales_count_7d: price.salesCount,
        })),
      ),
    ),
    'sales/sales.csv': formatCsv(
      market.sales?.map(sale => ({
        ...createMarketCells(sale, sale.date),
        price: sale.price,
        sale_id: sale.saleId,
        ...(sale.isWithdrawn !== undefined && {
          withdrawn: String(sale.isWithdrawn),
        }),
      })),
    ),
  };
  for (const [date, rows] of Object.entries(market.guides ?? {})) {
    files[`prices/price_guide_6_${date}.json`] = formatGuide(date, rows);
  }
  return {
    ...Object.fromEntries(
      Object.entries(files).filter(([, content]) => content !== ''),
    ),
    ...market.files,
  };
}

export async function writeMarketDirectory(
  directory: string,
  market: FixtureMarket,
) {
  for (const [name, content] of Object.entries(createMarketFiles(market))) {
    const filePath = path.join(directory, name);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}
