import type { TokenStore } from '../../../src/services/TokenStore';

export const TOKENS_STORAGE_KEY = 'foilworth.tokens';

export function hasStoredTokens(): boolean {
  return localStorage.getItem(TOKENS_STORAGE_KEY) !== null;
}

export const browserTokenStore: TokenStore = {
  load: async () =>
    JSON.parse(localStorage.getItem(TOKENS_STORAGE_KEY) ?? 'null'),
  save: async tokens =>
    localStorage.setItem(TOKENS_STORAGE_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(TOKENS_STORAGE_KEY),
};
