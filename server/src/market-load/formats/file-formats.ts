import { CARD_LANGUAGES } from '../../catalog/catalog-entry.dto';
import type { FileLoader } from '../load-context';
import { loadCardmarketGuide } from './cardmarket-guide';
import { loadCards, loadSets } from './catalog-files';
import { loadRates } from './ecb-rates';
import { loadLinks } from './links-csv';
import { loadPriceCsv } from './price-csv';
import { loadPricechartingGuide } from './pricecharting-guide';
import { loadProductList } from './product-list';
import { loadSalesCsv } from './sales-csv';

type FileFormat = [namePattern: RegExp, loader: FileLoader];

function createCatalogPattern(kind: string, language: string): RegExp {
  return new RegExp(
    `^catalog/(${kind}\\.${language}|(.*/)?${language}/${kind})\\.jsonl?$`,
  );
}

/** The first pattern that matches a file's name gives its loader. */
const FILE_FORMATS: FileFormat[] = [
  ...CARD_LANGUAGES.flatMap((language): FileFormat[] => [
    [
      createCatalogPattern('cards', language),
      (text, context) => loadCards(text, context, language),
    ],
    [
      createCatalogPattern('sets', language),
      (text, context) => loadSets(text, context, language),
    ],
  ]),
  [/^products\/products_(non)?singles_6.*\.json$/, loadProductList],
  [/^products\/links.*\.csv$/, loadLinks],
  [/^rates\/.*\.csv$/, loadRates],
  [/^prices\/(.*\/)?price_guide_6.*\.json$/, loadCardmarketGuide],
  [/^prices\/(.*\/)?pricecharting[^/]*\.csv$/, loadPricechartingGuide],
  [/^prices\/.*\.csv$/, loadPriceCsv],
  [/^sales\/.*\.csv$/, loadSalesCsv],
];

export function findFileLoader(fileName: string): FileLoader | undefined {
  const name = fileName.toLowerCase().replace(/\.gz$/, '');
  return FILE_FORMATS.find(([namePattern]) => namePattern.test(name))?.[1];
}
