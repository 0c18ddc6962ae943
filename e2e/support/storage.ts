import { expect, type Page } from '@playwright/test';

/** Call this before a restart, because leaving the page aborts a pending IndexedDB write. */
export function waitForStoredText(
  page: Page,
  ...patterns: Array<string | RegExp>
) {
  return expect(async () => {
    const storage = await page.context().storageState({ indexedDB: true });
    for (const pattern of patterns) {
      expect(JSON.stringify(storage)).toMatch(pattern);
    }
  }).toPass();
}
