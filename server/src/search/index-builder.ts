import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { CardSet } from '../catalog/card-set.entity';
import type { CardLanguage, ProductType } from '../catalog/catalog-entry.dto';
import type { Market } from '../catalog/market.entity';
import { WESTERN_LANGUAGES } from '../catalog/ref-id';
import type { SealedProduct } from '../catalog/sealed-product.entity';
import { groupBy, splitIntoBatches } from '../common/collections';
import {
  type CatalogSnapshot,
  getSetKey,
  type SnapshotCard,
} from '../catalog/catalog-snapshot';
import { SEARCH_FIELDS } from './search-fields';
import { type FieldValue, SearchIndex } from './search-index';
import { SpeciesNames } from './species-names';

/** Bounds the time for which indexing blocks the event loop. */
const DOCUMENT_BATCH_SIZE = 200;

const LANGUAGE_KEYWORDS: Record<CardLanguage, string> = {
  en: 'en eng english englisch anglais inglese inglés',
  de: 'de german deutsch allemand tedesco alemán',
  fr: 'fr french französisch français francese francés',
  it: 'it ita italian italienisch italien italiano',
  es: 'es spanish spanisch espagnol spagnolo español',
  pt: 'pt portuguese portugiesisch portugais portoghese portugués',
  ja: 'ja jp jap japanese japanisch japonais giapponese japonés',
};

/** What collectors call these products, whose catalog names are English. */
const PRODUCT_TYPE_KEYWORDS: Record<ProductType, string | null> = {
  booster_box: 'display boîte caja',
  etb: 'etb ttb top coffret dresseur allenatore fuoriclasse entrenador',
  pack: 'pack bustina sobre',
  other: null,
};

function listSetValues(set: CardSet): FieldValue[] {
  return [
    { field: SEARCH_FIELDS.setName, text: set.name, language: set.language },
    { field: SEARCH_FIELDS.attribute, text: set.seriesName },
    ...[set.id, set.abbreviation, ...set.alternateCodes].map(text => ({
      field: SEARCH_FIELDS.setCode,
      text,
    })),
  ];
}

function getLanguageValue(language: CardLanguage): FieldValue {
  const text = LANGUAGE_KEYWORDS[language];
  return { field: SEARCH_FIELDS.language, text, language };
}

function listPrintingValues(card: SnapshotCard): FieldValue[] {
  const { language, number } = card;
  const isPokemon = card.hp !== null || card.dexIds.length > 0;
  const nameField = isPokemon
    ? SEARCH_FIELDS.pokemonName
    : SEARCH_FIELDS.otherCardName;
  const setValues = card.set
    ? listSetValues(card.set)
    : [
        { field: SEARCH_FIELDS.setName, text: card.setName, language },
        { field: SEARCH_FIELDS.setCode, text: card.setId },
      ];
  return [
    { field: nameField, text: card.name, language },
    { field: SEARCH_FIELDS.number, text: number },
    {
      field: SEARCH_FIELDS.numberParts,
      text: /\D/.test(number) ? number : null,
    },
    { field: SEARCH_FIELDS.setSize, text: card.setOfficialCount?.toString() },
    { field: SEARCH_FIELDS.attribute, text: card.rarity },
    { field: SEARCH_FIELDS.attribute, text: card.illustrator },
    getLanguageValue(language),
    ...setValues,
  ];
}

function addCard(
  index: SearchIndex,
  printings: readonly SnapshotCard[],
  markets: readonly Market[],
  speciesNames: SpeciesNames,
): void {
  const [card] = printings;
  const languages = printings.map(printing => printing.language);
  const westernNames =
    card.language === 'ja' ? speciesNames.listWesternNames(card) : [];
  index.addDocument(
    {
      marketKey: card.marketKey,
      setKey: getSetKey(card.language, card.setId),
      productType: null,
      languages,
      filterLanguages: languages.includes('en') ? WESTERN_LANGUAGES : languages,
    },
    [
      ...printings.flatMap(listPrintingValues),
      ...markets.map(({ finish }) => ({
        field: SEARCH_FIELDS.finish,
        text: finish,
      })),
      ...westernNames.map(text => ({ field: SEARCH_FIELDS.speciesName, text })),
    ],
  );
}

function addProduct(
  index: SearchIndex,
  product: SealedProduct,
  setsByKey: Map<string | null, CardSet[]>,
): void {
  const { refId, name, productType, language, setLanguage, setId } = product;
  const setKey = setLanguage && setId && getSetKey(setLanguage, setId);
  const languages = language ? [language] : [];
  // A product that names no language is sold in all languages of its set.
  const setLanguages = setLanguage === 'ja' ? [setLanguage] : WESTERN_LANGUAGES;
  index.addDocument(
    {
      marketKey: refId,
      setKey,
      productType,
      languages,
      filterLanguages: language ? languages : setLanguages,
    },
    [
      { field: SEARCH_FIELDS.productName, text: name },
      {
        field: SEARCH_FIELDS.productType,
        text: PRODUCT_TYPE_KEYWORDS[productType],
      },
      ...languages.map(getLanguageValue),
      // The product's own name must outweigh its set, which every product of the set matches.
      ...(setsByKey.get(setKey) ?? [])
        .flatMap(listSetValues)
        .map(({ text }) => ({ field: SEARCH_FIELDS.attribute, text })),
    ],
  );
}

async function processInBatches<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
): Promise<void> {
  for (const batch of splitIntoBatches(items, DOCUMENT_BATCH_SIZE)) {
    batch.forEach(processItem);
    await yieldToEventLoop();
  }
}

export async function buildSearchIndex(
  snapshot: CatalogSnapshot,
): Promise<SearchIndex> {
  const index = new SearchIndex();
  const speciesNames = new SpeciesNames();
  const cards = [...snapshot.cardsByMarketKey.values()];
  const setsByKey = groupBy(snapshot.sets, set =>
    getSetKey(set.language, set.id),
  );
  await processInBatches(cards, printings =>
    printings.forEach(card => speciesNames.addCard(card)),
  );
  await processInBatches(cards, printings => {
    const markets = snapshot.marketsByKey.get(printings[0].marketKey) ?? [];
    addCard(index, printings, markets, speciesNames);
  });
  await processInBatches(
    [...snapshot.sealedProductsByRefId.values()],
    product => addProduct(index, product, setsByKey),
  );
  index.releaseBuildMemory();
  return index;
}
