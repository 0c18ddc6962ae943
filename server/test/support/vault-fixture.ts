import { addCalendarDays } from '../../src/common/calendar';
import { loadMarket } from './market-fixture';
import { TEST_TODAY, type TestServer, type TestUser } from './test-server';

/** Euro prices by the number of days before TEST_TODAY. */
export type PricesByDaysAgo = Record<number, number>;

let createdCount = 0;

export function getDateDaysAgo(dayCount: number) {
  return addCalendarDays(TEST_TODAY, -dayCount);
}

export function toPriceRows(
  refId: string,
  pricesByTier: Record<string, PricesByDaysAgo>,
) {
  return Object.entries(pricesByTier).map(([tier, prices]) => ({
    refId,
    tier,
    trend: Object.fromEntries(
      Object.entries(prices).map(([daysAgo, price]) => [
        getDateDaysAgo(Number(daysAgo)),
        price,
      ]),
    ),
  }));
}

/** Loads a new card with prices such as `{ raw_NM: { 7: 10, 0: 12 } }`, and returns its refId. */
export async function createCard(
  server: TestServer,
  pricesByTier: Record<string, PricesByDaysAgo> = {},
) {
  const refId = `en:tst-${++createdCount}`;
  await loadMarket(server, {
    cards: [{ refId, name: `Card ${createdCount}` }],
    prices: toPriceRows(refId, pricesByTier),
  });
  return refId;
}

export async function createSealedProduct(
  server: TestServer,
  prices: PricesByDaysAgo,
) {
  const productId = ++createdCount;
  const refId = `sealed:${productId}`;
  await loadMarket(server, {
    sealed: [{ productId, name: `Product ${productId} Booster Box` }],
    prices: toPriceRows(refId, { sealed: prices }),
  });
  return refId;
}

/** The body that adds one unit, bought on TEST_TODAY. */
export function createItemBody(refId: string, fields: object = {}) {
  const refType = refId.startsWith('sealed:') ? 'sealed' : 'card';
  return { refType, refId, quantity: 1, acquiredAt: TEST_TODAY, ...fields };
}

/** Each method asserts success and returns the response body. */
export function createVaultClient(user: TestUser) {
  const { api } = user;

  async function getBody(request: ReturnType<typeof api.get>) {
    const { ok, status, text, body } = await request;
    if (!ok) {
      throw new Error(`${request.url} returned ${status}: ${text}`);
    }
    return body;
  }

  return {
    ...user,
    addItem: (refId: string, fields?: object) =>
      getBody(api.post('/vault/items').send(createItemBody(refId, fields))),
    updateItem: (id: string, changes: object) =>
      getBody(api.patch(`/vault/items/${id}`).send(changes)),
    sellItem: (id: string, fields?: object) =>
      getBody(
        api
          .post(`/vault/items/${id}/sale`)
          .send({ quantity: 1, disposedAt: TEST_TODAY, ...fields }),
      ),
    openItem: (id: string, fields?: object) =>
      getBody(
        api
          .post(`/vault/items/${id}/opening`)
          .send({ quantity: 1, disposedAt: TEST_TODAY, ...fields }),
      ),
    undoDisposal: (id: string) =>
      getBody(api.delete(`/vault/items/${id}/disposal`)),
    deleteItem: (id: string) => getBody(api.delete(`/vault/items/${id}`)),
    restoreItem: (id: string) =>
      getBody(api.post(`/vault/items/${id}/restore`)),
    getItem: (id: string) => getBody(api.get(`/vault/items/${id}`)),
    listItems: async (query: object = {}) =>
      (await getBody(api.get('/vault/items').query(query))).items as any[],
    getSummary: () => getBody(api.get('/vault/summary')),
    getHistory: (range = '30d') =>
      getBody(api.get('/vault/history').query({ range })) as Promise<{
        points: any[];
        period: any;
      }>,
    getMovers: (query: object = {}) =>
      getBody(api.get('/vault/movers').query(query)),
    getInsights: () => getBody(api.get('/insights')),
  };
}

export type VaultClient = ReturnType<typeof createVaultClient>;

export async function createVault(
  server: TestServer,
  options?: Parameters<TestServer['createUser']>[0],
) {
  return createVaultClient(await server.createUser(options));
}

export async function getTotals(vault: VaultClient, range?: string) {
  const { points } = await vault.getHistory(range);
  return points.map(point => point.totalEur);
}
