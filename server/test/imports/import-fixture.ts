import { loadMarket } from '../support/market-fixture';
import {
  setUpTestServer,
  TEST_TODAY,
  type TestUser,
} from '../support/test-server';

const MARKET = {
  sets: [
    { id: 'tst', name: 'Ash & Ember', abbreviation: 'AEM', officialCount: 100 },
    { id: 'two', name: 'Deep Tide', abbreviation: 'DTD', officialCount: 50 },
    { id: 'two2', name: 'Deep Tide 2', abbreviation: 'DT2', officialCount: 70 },
    {
      id: 'sv10.5b',
      name: 'Black Bolt',
      abbreviation: 'BLK',
      officialCount: 86,
    },
  ],
  cards: [
    {
      refId: 'en:tst-1',
      name: 'Emberfox',
      rarity: 'Common',
      finishes: ['normal', 'reverse', 'reverse-masterball'],
      productId: 101,
      tcgplayerId: 501,
    },
    { refId: 'de:tst-1', name: 'Glutfuchs' },
    { refId: 'en:tst-2', name: 'Voltias', finishes: ['holo'] },
    { refId: 'de:tst-2', name: 'Voltias' },
    { refId: 'en:tst-3', name: 'Voltios', finishes: ['holo'] },
    { refId: 'en:tst-4', name: 'Café "Noir", Deluxe' },
    { refId: 'en:two-7', name: 'Emberfox' },
    {
      refId: 'en:two-9',
      name: 'Tidewyrm',
      finishes: [
        'normal',
        'holo',
        'holo-shadowless',
        'holo-shadowless-1st-edition',
        'normal-red-cheek',
        'normal-japanese-back',
      ],
    },
    { refId: 'en:two2-9', name: 'Tidewyrm' },
    { refId: 'en:two2-10', name: 'Dark Tidewyrm' },
    { refId: 'en:twogg-GG1', name: 'M Orca EX' },
    {
      refId: 'en:ex99-1',
      name: 'Mossback',
      finishes: ['normal', 'normal-set-logo'],
    },
    { refId: 'en:sv10.5b-5', name: 'Zapling' },
    { refId: 'ja:SV11B-005', name: 'Zapling' },
    { refId: 'en:two-11', name: 'Glyph [A]' },
    { refId: 'en:two-12', name: 'Glyph [B]' },
    { refId: 'en:two-13', name: 'Spikelet ♂' },
    { refId: 'de:two-13', name: 'Spikelet' },
    { refId: 'de:two-11', name: 'Kräutergeist' },
    { refId: 'ja:JP1-001', name: 'ヒノコギツネ' },
  ],
  sealed: [
    { productId: 900, name: 'Deep Tide Booster Box' },
    { productId: 901, name: 'Deep Tide 6 Booster Box Case' },
  ],
  prices: [
    { refId: 'en:tst-1', trend: { [TEST_TODAY]: 0.36 } },
    { refId: 'en:tst-1', finish: 'reverse', trend: { [TEST_TODAY]: 1.86 } },
    { refId: 'en:tst-2', tier: 'BGS_9.5', trend: { [TEST_TODAY]: 80 } },
    { refId: 'sealed:900', trend: { [TEST_TODAY]: 140 } },
  ],
  rates: { '2026-04-10': { USD: 1.25 }, '2026-08-21': { USD: 2 } },
};

export function uploadCsv(user: TestUser, content: string | Buffer) {
  return user.api
    .post('/imports')
    .attach('file', Buffer.from(content), 'cards.csv');
}

export async function listItems(user: TestUser) {
  return (await user.api.get('/vault/items?sort=added&order=asc')).body.items;
}

export function setUpImportTests() {
  const server = setUpTestServer();
  beforeAll(() => loadMarket(server, MARKET));

  /** Uploads and confirms `content` as a new user. */
  async function importCsv(content: string | Buffer, confirmation = {}) {
    const user = await server.createUser();
    const { body: preview } = await uploadCsv(user, content).expect(201);
    const { body: result } = await user.api
      .post(`/imports/${preview.id}/confirm`)
      .send(confirmation)
      .expect(200);
    return { user, preview, result, items: await listItems(user) };
  }

  return { server, importCsv };
}
