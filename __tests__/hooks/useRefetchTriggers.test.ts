import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useRefetchTriggers } from '../../src/hooks/useRefetchTriggers';
import type { Device } from '../../src/services/Device';
import { useGetAccountQuery } from '../../src/store/accountApi';
import { catalogApi } from '../../src/store/catalogApi';
import { mockServer } from '../support/mockServer';
import { advanceTime, renderAppHook } from '../support/renderAppHook';

const CARD = { refId: 'en:tst-1' };
const { getCardPrices } = catalogApi.endpoints;
const subscribeToConnectivity = jest.fn((_listener: Function) => jest.fn());
const device = { subscribeToConnectivity } as unknown as Device;

jest.useFakeTimers();

/** The account is in use, and the prices of CARD are cached with no subscriber. */
async function renderWithCachedCard() {
  const requests = mockServer(() => ({ status: 200, data: { tiers: [] } }));
  const { store } = await renderAppHook(
    () => {
      useRefetchTriggers();
      useGetAccountQuery();
    },
    { device },
  );
  const subscription = store.dispatch(getCardPrices.initiate(CARD));
  await advanceTime(1000);
  subscription.unsubscribe();
  requests.length = 0;
  return { store, requests };
}

function emitForeground() {
  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
}

function emitReconnect() {
  subscribeToConnectivity.mock.lastCall![0](true);
}

describe.each([
  ['a return to the foreground', emitForeground],
  ['a reconnect', emitReconnect],
])('%s', (_eventName, emitEvent) => {
  test('refetches only the responses in use', async () => {
    const { requests } = await renderWithCachedCard();

    act(emitEvent);
    await advanceTime(1000);

    expect(requests.map(({ url }) => url)).toEqual(['/me']);
  });

  test('keeps the other responses for offline use', async () => {
    const { store } = await renderWithCachedCard();

    act(emitEvent);
    await advanceTime(1000);

    expect(getCardPrices.select(CARD)(store.getState()).data).toEqual({
      tiers: [],
    });
  });
});
