import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { nativeTokenStore } from '../../src/native/nativeTokenStore';
import { INITIAL_TOKENS } from '../support/memoryServices';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('saved tokens are loaded unchanged', async () => {
  setGenericPassword.mockResolvedValue({});
  await nativeTokenStore.save(INITIAL_TOKENS);
  getGenericPassword.mockResolvedValue({
    password: setGenericPassword.mock.lastCall[1],
  });

  expect(await nativeTokenStore.load()).toEqual(INITIAL_TOKENS);
});

test('an empty keychain gives null', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await nativeTokenStore.load()).toBeNull();
});

test('a save that the keychain reports as failed rejects', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(nativeTokenStore.save(INITIAL_TOKENS)).rejects.toThrow(
    'did not store',
  );
});
