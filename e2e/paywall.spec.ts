import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getButton } from './support/vault';

/** Completes a purchase in the store, while its receipt cannot reach the server. */
async function purchaseWithoutServer(page: Page) {
  await page.route('**/receipts', route => route.abort());
  await getButton(page, 'Subscribe to Pro').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach Foilworth');
  await page.unroute('**/receipts');
}

test('the Paywall compares the limits of both plans', async ({
  page,
  backend,
}) => {
  await backend.openApp(await backend.createUser(), '/pro?reason=scans');

  await expect(page.getByText('Scans a day20Unlimited')).toBeVisible();
  await expect(page.getByText('Cards and products30020,000')).toBeVisible();
});

test('the monthly plan lasts a month', async ({ page, backend }) => {
  const user = await backend.createUser();
  await backend.openApp(user, '/pro');

  await page.getByRole('radio', { name: 'Monthly' }).click();
  await getButton(page, 'Subscribe to Pro').click();

  await expect(page.getByText('Welcome to Pro')).toBeVisible();
  expect((await user.sendRequest('GET', '/me')).planExpiresAt).toMatch(
    /^2026-09-22/,
  );
});

test('restore says when there is no purchase', async ({ page, backend }) => {
  await backend.openApp(await backend.createUser(), '/pro');

  await getButton(page, 'Restore purchase').click();

  await expect(page.getByText('no purchase to restore')).toBeVisible();
});

test('restore activates a purchase that the server missed', async ({
  page,
  backend,
}) => {
  await backend.openApp(await backend.createUser(), '/pro');
  await purchaseWithoutServer(page);

  await getButton(page, 'Restore purchase').click();

  await expect(page.getByText('Welcome to Pro')).toBeVisible();
});

test('the next start activates a purchase that the server missed', async ({
  page,
  backend,
}) => {
  await backend.openApp(await backend.createUser(), '/pro');
  await purchaseWithoutServer(page);

  await page.reload();

  await expect(page.getByText('You have Pro')).toBeVisible();
});
