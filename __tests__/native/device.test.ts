import NetInfo from '@react-native-community/netinfo';
import { nativeDevice } from '../../src/native/nativeDevice';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => ({}));

test('NetInfo contacts no third-party server', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  nativeDevice.subscribeToConnectivity(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});
