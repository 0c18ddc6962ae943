import { type APIRequestContext, expect, type Page } from '@playwright/test';
import { TOKENS_STORAGE_KEY } from '../../dev/browser/services/browserTokenStore';
import type { CaughtMail } from '../../dev/server/mail-catcher';
import { writeMarketDirectory } from '../../server/test/support/market-directory';

export type TestUser = Awaited<ReturnType<Backend['createUser']>>;

/** Arranges a test's data over HTTP, so that the browser does only the steps under test. */
export class Backend {
  constructor(
    private readonly request: APIRequestContext,
    private readonly page: Page,
    private readonly marketDirectory: string,
  ) {}

  async createUser(plan: 'free' | 'pro' = 'free') {
    const tokens = await this.sendRequest('POST', '/dev/logins/new', { plan });
    const sendRequest = (method: string, path: string, data?: object) =>
      this.sendRequest(method, path, data, tokens.accessToken);
    const { id, email, handle } = await sendRequest('GET', '/me');
    return { id, email, handle, tokens, sendRequest };
  }

  /** Opens the app at `path`, signed in as `user`. */
  async openApp(user: TestUser, path = '/') {
    await this.page.goto('/api/health');
    await this.page.evaluate(
      ([key, tokens]) => localStorage.setItem(key, tokens),
      [
        TOKENS_STORAGE_KEY,
        JSON.stringify({ ...user.tokens, refreshKey: user.id }),
      ],
    );
    await this.page.goto(path);
  }

  async listMail(address: string) {
    const messages: CaughtMail[] = await this.sendRequest('GET', '/dev/mail');
    return messages.filter(message => message.to === address);
  }

  /** Adds to the server's market through the real loader. */
  async loadMarket(market: Parameters<typeof writeMarketDirectory>[1]) {
    await writeMarketDirectory(this.marketDirectory, market);
    await this.sendRequest('POST', '/dev/market-loads', {
      directory: this.marketDirectory,
    });
  }

  async setTime(time: string) {
    await this.sendRequest('PUT', '/dev/clock', { time });
  }

  async enqueueJob(name: string) {
    await this.sendRequest('POST', `/dev/jobs/${name}`);
  }

  private async sendRequest(
    method: string,
    path: string,
    data?: object,
    accessToken?: string,
  ) {
    const headers = accessToken
      ? { Authorization: `Bearer ${accessToken}` }
      : undefined;
    const response = await this.request.fetch(`/api${path}`, {
      method,
      data,
      headers,
    });
    const text = await response.text();
    expect(response.ok(), `${method} ${path}: ${text}`).toBe(true);
    return text ? JSON.parse(text) : undefined;
  }
}
