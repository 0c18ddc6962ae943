import { loadMarket } from '../support/market-fixture';
import { setUpTestServer, type TestUser } from '../support/test-server';
import { SEARCH_MARKET } from './search-market';

const server = setUpTestServer();
let user: TestUser;

beforeAll(async () => {
  await loadMarket(server, SEARCH_MARKET);
  user = await server.createUser();
});

async function searchCatalog(q, params = {}) {
  const response = await user.api
    .get('/search')
    .query({ q, ...params })
    .expect(200);
  return response.body;
}

async function searchRefIds(q, params = {}) {
  return (await searchCatalog(q, params)).items.map(item => item.refId);
}

describe('the first result', () => {
  test.each([
    ['a name prefix', 'volt', 'en:nw03.5-025'],
    ['a German name and a number', 'glutfuchs 199', 'de:nw03.5-199'],
    ['a name without its accent', 'BRASENARD', 'fr:old1-4'],
    ['a name without its hyphen', 'kokoa', 'en:old2-30'],
    ['a set code that is also a card name', 'ZIP 025', 'en:nw03.5-025'],
    ['a set code that begins the card name', 'ZIP 150', 'en:nw03.5-150'],
    ['a set code joined to the number', 'zip025', 'en:nw03.5-025'],
    ['a set code with a language code', 'ZIP DE 025/165', 'de:nw03.5-025'],
    ['a card id', 'nw03.5-025', 'en:nw03.5-025'],
    ['a promo number with a space', 'nwx 20', 'en:nwp-NWX020'],
    ['a complete set name', 'emberfox core set', 'en:old1-4'],
    [
      'a name and a set in different languages',
      'glutfuchs core set',
      'de:old1-4',
    ],
    ['an owner without the possessive', 'team comet', 'en:nw03.5-050'],
    ['a missing letter', 'embrfox core set', 'en:old1-4'],
    ['swapped letters', 'kokao', 'en:old2-30'],
    ['a wrong first letter', 'woltmole', 'en:nw03.5-025'],
    ['two wrong letters', 'voldmule', 'en:nw03.5-025'],
    ['a misspelled prefix', 'voldm', 'en:nw03.5-025'],
    ['a part of a Japanese name', 'ホムラ', 'ja:old1-006'],
    ['hiragana', 'ほむらぎつね', 'ja:old1-006'],
    ['full-width digits', '４／１０２', 'en:old1-4'],
    ['a booster box that also has a case', '777 booster box', 'sealed:1'],
    ['an abbreviated product type', '777 etb', 'sealed:3'],
  ])('for %s', async (_description, query, expectedRefId) => {
    const { items, isPartialMatch } = await searchCatalog(query);

    expect(items[0].refId).toBe(expectedRefId);
    expect(isPartialMatch).toBe(false);
  });
});

test('a printed number matches no longer number', async () => {
  expect(await searchRefIds('4/102')).toEqual(['en:old1-4']);
});

test('equal matches are ordered by value', async () => {
  expect(await searchRefIds('emberfox')).toEqual([
    'en:nw03.5-199',
    'en:old2-4',
    'en:old1-4',
  ]);
});

test('a grade in the query is ignored', async () => {
  expect(await searchCatalog('emberfox PSA 4')).toEqual(
    await searchCatalog('emberfox'),
  );
});

test('a name that several languages share is listed once, in the preferred language', async () => {
  expect(await searchRefIds('tidecrab', { preferredLanguage: 'fr' })).toEqual([
    'fr:old1-42',
  ]);
});

test('the typed language outranks the preferred one', async () => {
  expect(
    await searchRefIds('emberfox 199', { preferredLanguage: 'de' }),
  ).toEqual(['en:nw03.5-199']);
});

test('a result carries its price, or null', async () => {
  const { items } = await searchCatalog('zip 25');

  expect(items.map(item => item.price)).toEqual([
    null,
    expect.objectContaining({ valueEur: '80.00', tier: 'raw_NM' }),
  ]);
});

test('unknown words beside a name give a partial match', async () => {
  expect(await searchCatalog('tidecrab alt art')).toMatchObject({
    items: [{ refId: 'en:old1-42' }],
    isPartialMatch: true,
  });
});

test.each(['qqqqqq', '4/999', "%_\\'(*", '🔥'])(
  '%s matches nothing',
  async query => {
    expect(await searchCatalog(query)).toEqual({
      items: [],
      totalCount: 0,
      isPartialMatch: false,
      nextCursor: null,
    });
  },
);

test.each([
  [{ setKey: 'en:old1' }, ['en:old1-42', 'en:old1-4']],
  [{ setKey: 'ja:old1' }, ['ja:old1-006']],
  [{ language: 'ja' }, ['ja:old1-006']],
  [{ type: 'sealed' }, ['sealed:2', 'sealed:1', 'sealed:3']],
  [{ type: 'booster_box' }, ['sealed:1']],
])('the filter %j lists only its entries', async (filter, expectedRefIds) => {
  expect(await searchRefIds('', filter)).toEqual(expectedRefIds);
});

test('the language filter includes derived printings', async () => {
  expect(await searchRefIds('tidecrab', { language: 'it' })).toEqual([
    'it:old1-42',
  ]);
});

test('the next page continues where the first ended', async () => {
  const { nextCursor: cursor } = await searchCatalog('emberfox', { limit: 2 });

  expect(await searchCatalog('emberfox', { limit: 2, cursor })).toMatchObject({
    items: [{ refId: 'en:old1-4' }],
    totalCount: 3,
    nextCursor: null,
  });
});

test.each([
  ['an overlong query', `q=${'a'.repeat(201)}`],
  ['a repeated query', 'q=a&q=b'],
  ['a negative cursor', 'cursor=-1'],
  ['a limit of zero', 'limit=0'],
  ['an unknown language', 'language=xx'],
])('%s is refused', async (_description, query) => {
  const { body } = await user.api.get(`/search?${query}`).expect(400);

  expect(body.code).toBe('invalid_request');
});

test('sets are listed newest first, by their name in the preferred language', async () => {
  const { body } = await user.api.get('/search/sets?preferredLanguage=de');

  expect(body.sets.map(set => [set.key, set.name])).toEqual([
    ['en:nw03.5', '777'],
    ['en:old2', 'Core Set 2'],
    ['en:old1', 'Kernset'],
    ['en:nwp', 'Set nwp'],
    ['ja:old1', '第一弾'],
  ]);
});
