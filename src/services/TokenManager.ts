import { nanoid } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import { toApiFailure } from './ApiFailure';
import type { StoredTokens, Tokens, TokenStore } from './TokenStore';

/** Holds the current tokens and rotates them. */
export class TokenManager {
  private tokens: StoredTokens | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly http: AxiosInstance,
    private readonly tokenStore: TokenStore,
    private readonly onSessionExpired: () => void,
  ) {}

  getTokens(): Tokens | null {
    return this.tokens;
  }

  async loadTokens(): Promise<Tokens | null> {
    this.tokens = await this.tokenStore.load();
    return this.tokens;
  }

  async saveTokens(tokens: Tokens): Promise<void> {
    const storedTokens = { ...tokens, refreshKey: nanoid() };
    // Stored before use: rotating a token that the keychain lacks would end the session at restart.
    await this.tokenStore.save(storedTokens);
    this.tokens = storedTokens;
  }

  async clearTokens(): Promise<void> {
    this.tokens = null;
    await this.tokenStore.clear();
  }

  /** Replaces `rejectedTokens` unless that already happened. Parallel callers share one request. */
  async refreshTokens(rejectedTokens: Tokens): Promise<void> {
    if (this.tokens && this.tokens === rejectedTokens) {
      this.pendingRefresh ??= this.rotateTokens(this.tokens).finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
  }

  private async rotateTokens(tokens: StoredTokens): Promise<void> {
    try {
      const { data } = await this.http.post<Tokens>(
        '/auth/refresh',
        { refreshToken: tokens.refreshToken },
        { headers: { 'Idempotency-Key': tokens.refreshKey } },
      );
      // The user may have signed out during the request.
      if (this.tokens === tokens) {
        await this.saveTokens(data);
      }
    } catch (error) {
      // Only a refusal ends the session. A timeout or a 5xx leaves the tokens for a retry.
      if (this.tokens === tokens && toApiFailure(error).statusCode === 401) {
        await this.clearTokens();
        this.onSessionExpired();
      }
      throw error;
    }
  }
}
