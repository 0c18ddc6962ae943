import type { Services } from '../../src/services/Services';
import type { StoredTokens } from '../../src/services/TokenStore';

export const INITIAL_TOKENS: StoredTokens = {
  profileId: 'profile-1',
  accessToken: 'access-1',
  refreshToken: 'refresh-1',
  refreshKey: 'key-1',
};

/** The services that the store uses, in memory. A second store on the same object is a restart. */
export function createMemoryServices(apiUrl: string) {
  const values = new Map<string, string>();
  const images = new Map();
  let tokens: StoredTokens | null = INITIAL_TOKENS;
  const services: Partial<Services> = {
    apiUrl,
    storage: {
      getItem: async key => values.get(key) ?? null,
      setItem: async (key, value) => {
        values.set(key, value);
      },
      getAllKeys: async () => [...values.keys()],
      removeMany: async keys => keys.forEach(key => values.delete(key)),
    },
    tokenStore: {
      load: async () => tokens,
      save: async newTokens => {
        tokens = newTokens;
      },
      clear: async () => {
        tokens = null;
      },
    },
    imageStore: {
      save: async (key, image) => {
        images.set(key, image);
      },
      load: async key => images.get(key) ?? null,
      remove: async key => {
        images.delete(key);
      },
      clear: async () => images.clear(),
    },
  };
  return services as Services;
}
