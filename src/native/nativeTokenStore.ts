import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../services/TokenStore';

const KEYCHAIN_ENTRY = { service: 'app.foilworth.tokens' };

export const nativeTokenStore: TokenStore = {
  async load() {
    const credentials = await getGenericPassword(KEYCHAIN_ENTRY);
    return credentials ? JSON.parse(credentials.password) : null;
  },
  async save(tokens) {
    const result = await setGenericPassword(
      tokens.profileId,
      JSON.stringify(tokens),
      {
        ...KEYCHAIN_ENTRY,
        // A copy restored to a second phone would count as token reuse and end the session.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      },
    );
    if (!result) {
      throw new Error(
        `The keychain did not store "${KEYCHAIN_ENTRY.service}".`,
      );
    }
  },
  async clear() {
    await resetGenericPassword(KEYCHAIN_ENTRY);
  },
};
