import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { withAppServer } from './appServer';
import { Backend } from './Backend';

// Chromium logs every refused or offline request. The app handles those, so they are no defect.
const NETWORK_LOG = /^Failed to load resource/;

/** Fails on a serious axe finding. Every test does this for its last screen. */
export async function expectAccessible(page: Page) {
  // A fading element has a lower contrast than it ends with.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        animation =>
          animation.playState !== 'running' ||
          animation.effect?.getTiming().iterations === Infinity,
      ),
  );
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
  expect(findings).toEqual([]);
}

interface TestFixtures {
  /** Set this in a test that moves the clock or the newest market day. It gets a server of its own. */
  hasOwnServer: boolean;
  backend: Backend;
}

export const test = baseTest.extend<TestFixtures, { sharedServerUrl: string }>({
  hasOwnServer: [false, { option: true }],

  sharedServerUrl: [
    ({}, provide) => withAppServer(provide),
    { scope: 'worker' },
  ],

  baseURL: ({ hasOwnServer, sharedServerUrl }, provide) =>
    hasOwnServer ? withAppServer(provide) : provide(sharedServerUrl),

  page: async ({ page }, provide, testInfo) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(String(error.stack ?? error)));
    page.on('console', message => {
      if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) {
        errors.push(message.text());
      }
    });
    await provide(page);
    expect(errors).toEqual([]);
    if (testInfo.status === 'passed') {
      await expectAccessible(page);
    }
  },

  backend: ({ request, page }, provide, testInfo) =>
    provide(
      new Backend(request, page, path.join(testInfo.outputDir, 'market')),
    ),
});

export { expect };
