import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { NotifeePush } from '../../src/native/NotifeePush';
import { createMemoryServices } from '../support/memoryServices';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const TAP_EVENT = {
  type: EventType.PRESS,
  detail: { notification: { data: { path: '/alerts' } } },
};

function createPush(storage = createMemoryServices('').storage) {
  return new NotifeePush(storage, 'Price alerts');
}

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
});

test('DENIED before the first request is undetermined', async () => {
  expect(await createPush().getPermission()).toBe('undetermined');
});

test('DENIED after a request is denied', async () => {
  expect(await createPush().requestPermission()).toBe('denied');
});

test('the token survives a restart', async () => {
  const { storage } = createMemoryServices('');
  const token = await createPush(storage).registerToken();

  expect(await createPush(storage).registerToken()).toBe(token);
});

test('a notification carries its path and opens the app when tapped', async () => {
  await createPush().show({
    id: '1',
    title: 'Title',
    body: 'Body',
    path: '/alerts',
  });

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: '1',
    data: { path: '/alerts' },
    android: { pressAction: { id: 'default' } },
  });
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a tap reported through %s reaches the listener',
  eventSource => {
    const listener = jest.fn();
    createPush().subscribeToTaps(listener);

    notifee[eventSource].mock.lastCall[0](TAP_EVENT);

    expect(listener.mock.calls).toEqual([['/alerts']]);
  },
);

test('a tap before any listener exists is the launch path, once', async () => {
  const push = createPush();

  notifee.onForegroundEvent.mock.lastCall[0](TAP_EVENT);

  expect([await push.getLaunchPath(), await push.getLaunchPath()]).toEqual([
    '/alerts',
    null,
  ]);
});
