import type { CardSet } from '../../../src/catalog/card-set.entity';
import type { CatalogCard } from '../../../src/catalog/catalog.service';
import { getMarketKey } from '../../../src/catalog/ref-id';
import { convertCatalog } from '../../../src/recognition/cards/catalog-conversion';
import { addTranslations } from '../../../src/recognition/cards/printings';

export function createRow(refId: string, fields: Partial<CatalogCard> = {}) {
  const [language, setId, number] = refId.split(/[:-]/);
  return {
    refId,
    marketKey: getMarketKey(refId),
    language,
    setId,
    number,
    setName: 'Test Set',
    setOfficialCount: 102,
    name: 'Emberfox',
    illustrator: 'Studio Lantern',
    hp: 70,
    dexIds: [2001],
    attacks: [{ name: 'Cinder Pounce', damage: '30' }],
    abilities: [],
    ...fields,
  } as CatalogCard;
}

export function convertRows(
  rows: CatalogCard[],
  { releaseDate = '2021-03-01', imageRefIds = [] as string[] } = {},
) {
  const sets = rows.map(
    ({ language, setId }) =>
      ({ language, id: setId, abbreviation: setId, releaseDate }) as CardSet,
  );
  const images = imageRefIds.map(refId => ({ refId, path: refId }));
  const cards = convertCatalog(rows, sets, images);
  addTranslations(cards);
  return cards;
}
