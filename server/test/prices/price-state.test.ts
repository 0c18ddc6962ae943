import { toEpochDay } from '../../src/common/calendar';
import { PriceService } from '../../src/prices/price.service';
import { RevisionService } from '../../src/revisions/revision.service';
import { loadMarket } from '../support/market-fixture';
import { setUpMarketServer } from '../support/market-queries';

const { server } = setUpMarketServer();

function createGuide(date: string) {
  return { guides: { [date]: [{ idProduct: 1, trend: 10 }] } };
}

beforeEach(() =>
  loadMarket(server, {
    cards: [{ refId: 'en:tst-1' }],
    ...createGuide('2026-08-15'),
  }),
);

test.each([
  ['a late guide', createGuide('2026-08-10'), toEpochDay('2026-08-10')],
  [
    'a guide after missing days',
    createGuide('2026-08-22'),
    toEpochDay('2026-08-16'),
  ],
  ['a link', { links: [{ refId: 'en:tst-1', productId: 1 }] }, 0],
  [
    'a new sealed product',
    { sealed: [{ productId: 900, name: 'Booster' }] },
    null,
  ],
])('the first changed day follows %s', async (_, market, expected) => {
  const prices = server.app.get(PriceService);
  const { priceRevision } = await server.app
    .get(RevisionService)
    .getRevisions();

  await loadMarket(server, market);

  expect(await prices.getFirstChangedDay(priceRevision)).toBe(expected);
});

test('health shows the newest market day', async () => {
  await loadMarket(server, {
    prices: [{ refId: 'en:tst-1', trend: { '2026-08-21': 7 } }],
  });

  const response = await server.anonymous.get('/health');

  expect(response.body.newestMarketDay).toBe('2026-08-21');
});
