import type { Schemas } from '../types/api';

export type Tokens = Schemas['TokensDto'];

export interface StoredTokens extends Tokens {
  /** The Idempotency-Key of the next refresh. It is stored so that a retry after a restart reuses it. */
  refreshKey: string;
}

export interface TokenStore {
  load(): Promise<StoredTokens | null>;
  save(tokens: StoredTokens): Promise<void>;
  clear(): Promise<void>;
}
