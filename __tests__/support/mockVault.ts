import { mockServer, NO_RESPONSE } from './mockServer';

export function createVaultItem(id: string, fields = {}) {
  return {
    id,
    state: 'owned',
    quantity: 2,
    valueEur: '1.00',
    createdAt: '2026-08-01T10:00:00.000Z',
    entry: { name: id },
    ...fields,
  };
}

/** Serves the summary and the pages of a vault. A test changes the returned object's fields. */
export function mockVault(itemCount: number) {
  const vault = {
    isReachable: true,
    priceDate: '2026-08-22',
    items: Array.from({ length: itemCount }, (_, index) =>
      createVaultItem(`item${index}x`),
    ),
    /** The bodies of other responses, by method and URL. */
    responses: {} as Record<string, unknown>,
    /** Delays each page's response. */
    waitForPage: async (): Promise<unknown> => undefined,
    countDownloadedPages: () =>
      requests.filter(({ params }) => params?.limit).length,
  };

  function getSummary() {
    const soldCount = vault.items.filter(item => item.state === 'sold').length;
    return {
      priceDate: vault.priceDate,
      itemCount: vault.items.length - soldCount,
      soldCount,
      openedCount: 0,
    };
  }

  async function getPage({ sold = false, limit = 50, cursor = '0' }) {
    const items = vault.items.filter(item => (item.state === 'sold') === sold);
    const endIndex = Number(cursor) + limit;
    await vault.waitForPage();
    return {
      items: items.slice(Number(cursor), endIndex),
      nextCursor: endIndex < items.length ? String(endIndex) : null,
    };
  }

  const requests = mockServer(async ({ method, url, params }) => {
    if (!vault.isReachable) {
      return NO_RESPONSE;
    }
    if (url === '/vault/summary') {
      return { status: 200, data: getSummary() };
    }
    const data =
      url === '/vault/items'
        ? await getPage(params)
        : (vault.responses[`${method} ${url}`] ?? {});
    return { status: 200, data };
  });
  return vault;
}
