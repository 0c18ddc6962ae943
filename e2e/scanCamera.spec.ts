import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { renderSamplePhoto } from '../dev/sample-market/photo/sample-photo';
import config from '../playwright.config';
import { expect, test } from './support/fixtures';
import { fetchPrice, formatEuros, getStatus } from './support/scan';
import { waitForStoredText } from './support/storage';
import { getButton, getItemRow, openTab } from './support/vault';

const CARD = { refId: 'en:fw01-003', name: 'Solvarra' };
const FEED_PATH = path.join(tmpdir(), `foilworth-feed-${process.pid}.mjpeg`);

test.use({
  permissions: ['camera'],
  launchOptions: {
    ...config.use?.launchOptions,
    args: [
      ...config.use!.launchOptions!.args!,
      `--use-file-for-fake-video-capture=${FEED_PATH}`,
    ],
  },
});
test.beforeAll(async () =>
  writeFile(FEED_PATH, await renderSamplePhoto(CARD.refId)),
);
test.afterAll(() => rm(FEED_PATH));

async function captureWhileOffline(page: Page) {
  await expect(getButton(page, 'Scan card')).toBeEnabled();
  await page.context().setOffline(true);
  await getButton(page, 'Scan card').click();
  await expect(getStatus(page, 'Scan queued')).toBeVisible();
}

test('acceptance check 2: a scanned card added at €5 shows its value and profit in the vault', async ({
  page,
  backend,
}) => {
  const user = await backend.createUser();
  const price = await fetchPrice(user, CARD.refId);
  await backend.openApp(user, '/scan');

  await getButton(page, 'Scan card').click();
  await expect(page.getByText('19 scans left today')).toBeVisible();
  await getButton(page, 'Add to vault').click();
  await page.getByLabel('Purchase price (each)').fill('5');
  await getButton(page, 'Add to vault').click();
  await openTab(page, 'Vault');

  const row = getItemRow(page, CARD);
  await expect(row).toContainText(
    `NMEmber Grove 003/020 · EN${formatEuros(price)}`,
  );
  await expect(row).toContainText(`+${formatEuros(price - 5)}`);
});

test('acceptance check 11: an offline scan is queued, and identified on reconnect from another tab', async ({
  page,
  context,
  backend,
}) => {
  const user = await backend.createUser();
  await backend.openApp(user, '/scan');
  await captureWhileOffline(page);

  await openTab(page, 'Vault');
  await context.setOffline(false);
  await expect
    .poll(() => user.sendRequest('GET', '/me'))
    .toMatchObject({ remainingScans: 19 });
  await openTab(page, 'Scan');

  await expect(getStatus(page, 'Match')).toBeVisible();
});

test('an offline scan survives a restart', async ({
  page,
  context,
  backend,
}) => {
  await backend.openApp(await backend.createUser(), '/scan');
  await captureWhileOffline(page);
  await waitForStoredText(page, 'idempotencyKey');

  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/scan');

  await expect(getStatus(page, 'Match')).toBeVisible();
});

test('the next card can be shot while the last is identified', async ({
  page,
  backend,
}) => {
  await page.route('**/api/scans', async route => {
    await getButton(page, 'Review all 2').waitFor();
    await route.continue();
  });
  await backend.openApp(await backend.createUser(), '/scan');

  await getButton(page, 'Scan card').click();
  await expect(getStatus(page, 'Identifying…')).toBeVisible();
  await getButton(page, 'Scan card').click();

  await expect(page.getByRole('button', { name: '2 cards' })).toBeVisible();
});

test('the camera is released on another tab', async ({ page, backend }) => {
  await backend.openApp(await backend.createUser(), '/scan');
  await expect(getButton(page, 'Scan card')).toBeEnabled();
  const stream = await page
    .locator('video')
    .evaluateHandle(
      (video: HTMLVideoElement) => video.srcObject as MediaStream,
    );

  await openTab(page, 'Vault');

  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
});

test.describe('with no camera permission', () => {
  test.use({ permissions: [] });

  test.beforeEach(async ({ page, backend }) => {
    await backend.openApp(await backend.createUser(), '/scan');
    await expect(getStatus(page, 'Camera access is off')).toBeVisible();
  });

  test('acceptance check 4: Scan explains why, and offers the settings and the search', async ({
    page,
  }) => {
    await expect(
      page.getByText('needs the camera to identify your cards'),
    ).toBeVisible();
    await expect(getButton(page, 'Open settings')).toBeVisible();

    await getButton(page, 'Search by name').click();

    await expect(
      page.getByRole('tab', { name: 'Search', selected: true }),
    ).toBeVisible();
  });

  test('the camera starts on return from the settings', async ({
    page,
    context,
  }) => {
    await context.grantPermissions(['camera']);

    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );

    await expect(getButton(page, 'Scan card')).toBeEnabled();
  });

  test("the browser's stand-in scans one sample card after another", async ({
    page,
  }) => {
    await page.getByRole('button', { name: 'scan sample cards' }).click();
    await getButton(page, 'Scan card').click();
    await getButton(page, 'Next card').click();
    await getButton(page, 'Scan card').click();

    await expect(page.getByRole('radio', { name: 'Pyrrhalon' })).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Tempestrel' })).toBeVisible();
  });
});
