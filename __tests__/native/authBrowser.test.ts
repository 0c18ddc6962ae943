import { AppState, Linking } from 'react-native';
import { nativeAuthBrowser } from '../../src/native/nativeAuthBrowser';

jest.useFakeTimers();

function openAuthSession() {
  Linking.openURL.mockResolvedValue(undefined);
  const result = nativeAuthBrowser.openAuthSession(
    'https://provider.example',
    'foilworth://auth',
  );
  return {
    result,
    deliverLink: url => Linking.addEventListener.mock.lastCall[1]({ url }),
    changeAppState: AppState.addEventListener.mock.lastCall[1],
  };
}

test('a return link that arrives after the app becomes active is used', async () => {
  const { result, deliverLink, changeAppState } = openAuthSession();

  changeAppState('active');
  deliverLink('foilworth://auth?code=1');

  expect(await result).toBe('foilworth://auth?code=1');
});

test('returning through an unrelated link gives null', async () => {
  const { result, deliverLink, changeAppState } = openAuthSession();

  changeAppState('active');
  deliverLink('foilworth://alerts');
  jest.runOnlyPendingTimers();

  expect(await result).toBeNull();
});
