import { CatalogService } from '../../src/catalog/catalog.service';
import { createImage } from '../support/image-fixture';
import { loadMarket } from '../support/market-fixture';
import { setUpMarketServer } from '../support/market-queries';

const { server, getEntry } = setUpMarketServer();

const REF_IDS = ['en:tst-4', 'de:tst-4', 'fr:tst-4', 'ja:tst-4', 'sealed:900'];

let catalog: CatalogService;

beforeEach(async () => {
  catalog = server.app.get(CatalogService);
  await loadMarket(server, {
    cards: [
      { refId: 'en:tst-4', name: 'Emberfox', finishes: ['holo', 'reverse'] },
      { refId: 'de:tst-4', name: 'Glutfuchs' },
      { refId: 'ja:tst-4' },
    ],
    sets: [
      { id: 'tst', name: 'Test Set', abbreviation: 'TST', expansionId: 7 },
    ],
    sealed: [{ productId: 900, name: 'Test Set Booster Box', expansionId: 7 }],
    files: {
      'images/de/tst-4.png': await createImage(240, 335).png().toBuffer(),
    },
  });
});

afterEach(() => jest.restoreAllMocks());

test('entries are the same before and after the snapshot is loaded', async () => {
  const expected = await catalog.getEntries(REF_IDS);

  await catalog.getSnapshot();

  expect([...expected.keys()]).toEqual(REF_IDS);
  expect(await catalog.getEntries(REF_IDS)).toEqual(expected);
});

test('a sealed product has its set and no finish', async () => {
  expect(await getEntry('sealed:900')).toMatchObject({
    setCode: 'TST',
    setName: 'Test Set',
    productType: 'booster_box',
    finishes: [],
  });
});

test('a current snapshot serves any subset', async () => {
  const snapshot = await catalog.getSnapshot();

  expect(await catalog.getSubset(['en:tst-4'])).toBe(snapshot);
});

test('a snapshot from before a load is not used', async () => {
  await catalog.getSnapshot();

  await loadMarket(server, { cards: [{ refId: 'en:tst-4', name: 'Renamed' }] });

  expect((await getEntry('en:tst-4'))?.name).toBe('Renamed');
});

test('an entry is read while the snapshot is still loading', async () => {
  let entryDuringLoad;
  jest.spyOn(catalog, 'listSets').mockImplementation(async () => {
    entryDuringLoad = await getEntry('en:tst-4');
    return [];
  });

  await catalog.getSnapshot();

  expect(entryDuringLoad).toMatchObject({ name: 'Emberfox' });
});

test('a failed snapshot load is tried again', async () => {
  jest
    .spyOn(catalog, 'listSets')
    .mockRejectedValueOnce(new Error('Connection lost'));
  await expect(catalog.getSnapshot()).rejects.toThrow('Connection lost');

  const { cardsByMarketKey } = await catalog.getSnapshot();

  expect([...cardsByMarketKey.keys()]).toEqual(['en:tst-4', 'ja:tst-4']);
});
