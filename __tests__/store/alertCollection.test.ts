import { createI18n } from '../../src/i18n/createI18n';
import { Formatter } from '../../src/i18n/Formatter';
import type { Push } from '../../src/services/Push';
import { collectAlerts } from '../../src/store/alertThunks';
import { createStore } from '../../src/store/createStore';
import { createMemoryServices } from '../support/memoryServices';
import {
  API_URL,
  createErrorResponse,
  mockServer,
} from '../support/mockServer';

jest.useFakeTimers();

function createAlert(id: number) {
  return {
    id,
    entry: {
      refId: 'en:tst-1',
      name: 'Emberfox',
      setName: 'Ember Grove',
      language: 'en',
      finishes: ['holo'],
    },
    finish: 'holo',
    tier: 'PSA_10',
    basePriceEur: '100.00',
    price: {
      valueEur: '88.00',
      estimateReason: 'estimated_from_raw',
      source: 'Cardmarket',
      date: '2020-08-22',
    },
    changePercent: -12,
  };
}

async function setUpDevice(dueCount: number) {
  const server = {
    dueAlerts: Array.from({ length: dueCount }, (_, index) =>
      createAlert(dueCount - index),
    ),
    refusesWrites: false,
  };
  mockServer(({ method, data }) => {
    if (method === 'get') {
      return {
        status: 200,
        data: {
          items: server.dueAlerts.slice(0, 5),
          totalCount: server.dueAlerts.length,
        },
      };
    }
    if (server.refusesWrites) {
      return createErrorResponse(429, 'rate_limited');
    }
    server.dueAlerts = server.dueAlerts.filter(
      ({ id }) => id > JSON.parse(data).lastShownAlertId,
    );
    return { status: 204 };
  });
  const push = {
    show: jest.fn(),
    getPermission: jest.fn().mockResolvedValue('granted'),
  };
  const services = {
    ...createMemoryServices(API_URL),
    push: push as unknown as Push,
  };

  async function startAndCollect() {
    const store = await createStore(services);
    await store.dispatch(
      collectAlerts(createI18n(['en-GB']).t, new Formatter('en-GB')),
    );
  }

  const listShownIds = () => push.show.mock.calls.map(([{ id }]) => id);
  return { server, push, startAndCollect, listShownIds };
}

test('a notification states the move and links to the finish and tier', async () => {
  const { push, startAndCollect } = await setUpDevice(1);

  await startAndCollect();

  expect(push.show).toHaveBeenCalledWith({
    id: 'alert-1',
    title: 'Emberfox (PSA 10) is down 12.0%',
    body: '€100.00 → ≈\u00a0€88.00\nCardmarket, 22\u00a0Aug\u00a02020\nEmber Grove · EN',
    path: '/card/en%3Atst-1?tier=PSA_10&finish=holo',
  });
});

test('an alert whose acknowledgement failed is not shown again after a restart', async () => {
  const { server, startAndCollect, listShownIds } = await setUpDevice(2);
  server.refusesWrites = true;
  await startAndCollect();
  server.refusesWrites = false;

  await startAndCollect();

  expect(listShownIds()).toEqual(['alert-1', 'alert-2']);
});

test('a notification that the system failed to show is tried again', async () => {
  const { push, startAndCollect, listShownIds } = await setUpDevice(2);
  push.show
    .mockResolvedValueOnce(undefined)
    .mockRejectedValueOnce(new Error('No channel'));

  await startAndCollect();
  await startAndCollect();

  expect(listShownIds()).toEqual(['alert-1', 'alert-2', 'alert-2']);
});

test('without permission the alerts stay due', async () => {
  const { server, push, startAndCollect } = await setUpDevice(1);
  push.getPermission.mockResolvedValue('denied');

  await startAndCollect();

  expect(server.dueAlerts).toHaveLength(1);
});

test('more than five alerts become one notification that opens their list', async () => {
  const { push, startAndCollect } = await setUpDevice(12);

  await startAndCollect();
  await startAndCollect();

  expect(push.show.mock.calls).toMatchObject([
    [{ title: '12 price alerts', path: '/alerts?listName=inbox' }],
  ]);
});
