import { accountApi } from '../../src/store/accountApi';
import { type AppStore, createStore } from '../../src/store/createStore';
import { sessionExpired } from '../../src/store/sessionSlice';
import { signIn, signOut } from '../../src/store/sessionThunks';
import {
  createMemoryServices,
  INITIAL_TOKENS,
} from '../support/memoryServices';
import { API_URL, mockServer, NO_RESPONSE } from '../support/mockServer';

const ACCOUNT = { handle: 'collector1' };
const { getAccount } = accountApi.endpoints;
let isOnline: boolean;

jest.useFakeTimers();

async function createStoreWithCachedAccount() {
  isOnline = true;
  mockServer(() => (isOnline ? { status: 200, data: ACCOUNT } : NO_RESPONSE));
  const services = createMemoryServices(API_URL);
  const store = await createStore(services);
  await store.dispatch(getAccount.initiate());
  const restartApp = async () => {
    await jest.advanceTimersByTimeAsync(1000);
    return createStore(services);
  };
  return { store, services, restartApp };
}

function getCachedAccount(store: AppStore) {
  return getAccount.select()(store.getState()).data;
}

test('a cached response survives a restart', async () => {
  const { restartApp } = await createStoreWithCachedAccount();

  expect(getCachedAccount(await restartApp())).toEqual(ACCOUNT);
});

test('a cached response survives a failed refetch and a restart', async () => {
  const { store, restartApp } = await createStoreWithCachedAccount();
  isOnline = false;
  await store.dispatch(getAccount.initiate(undefined, { forceRefetch: true }));

  expect(getCachedAccount(await restartApp())).toEqual(ACCOUNT);
});

test('signing out removes cached responses from the device', async () => {
  const { store, restartApp } = await createStoreWithCachedAccount();

  await store.dispatch(signOut());

  expect(getCachedAccount(await restartApp())).toBeUndefined();
});

test('data outlives an expired session if the same user signs in again', async () => {
  const { store } = await createStoreWithCachedAccount();
  store.dispatch(sessionExpired());

  await store.dispatch(signIn(INITIAL_TOKENS));

  expect(getCachedAccount(store)).toEqual(ACCOUNT);
});

test('data of an expired session is cleared if another user signs in', async () => {
  const { store } = await createStoreWithCachedAccount();
  store.dispatch(sessionExpired());

  await store.dispatch(signIn({ ...INITIAL_TOKENS, profileId: 'profile-2' }));

  expect(getCachedAccount(store)).toBeUndefined();
});

test('a failed storage read overwrites nothing', async () => {
  const services = createMemoryServices(API_URL);
  services.storage = {
    getItem: jest.fn().mockRejectedValue(new Error('I/O error')),
    setItem: jest.fn(),
  };

  await expect(createStore(services)).rejects.toThrow('I/O error');

  expect(services.storage.setItem).not.toHaveBeenCalled();
});

test('signing out does not wait for a request that hangs', async () => {
  mockServer(() => new Promise(() => undefined));
  const services = createMemoryServices(API_URL);
  const store = await createStore(services);

  void store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(3000);

  expect(await services.tokenStore.load()).toBeNull();
});
