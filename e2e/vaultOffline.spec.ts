import type { Page } from '@playwright/test';
import type { Backend } from './support/Backend';
import { E2E_TODAY } from './support/constants';
import { expect, test } from './support/fixtures';
import { waitForStoredText } from './support/storage';
import {
  createOwner,
  getButton,
  getItemRow,
  getTotal,
  openTab,
} from './support/vault';

const API_PATTERN = '**/api/**';
const OFFLINE_ENDPOINT_NAMES = [
  'getAccount',
  'getVaultSummary',
  'getVaultHistory',
  'listVaultItems',
];

// Offline, the app takes today's date from the device.
test.beforeEach(({ context }) =>
  context.clock.setSystemTime(`${E2E_TODAY}T12:00:00Z`),
);

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name });
}

function waitForStoredQueries(page: Page) {
  return waitForStoredText(page, ...OFFLINE_ENDPOINT_NAMES);
}

/** Opens a vault of 3 cards that are worth €10 each. */
async function openVault(page: Page, backend: Backend) {
  const owner = await createOwner(backend, { quantity: 3 });
  await backend.openApp(owner.user, '/vault');
  await expect(getItemRow(page, owner.card)).toBeVisible();
  return owner;
}

/** Queues a sale of one card while another device sells all three. */
async function queueRefusedSale(page: Page, backend: Backend) {
  const { user, card, item } = await openVault(page, backend);
  await page.context().setOffline(true);
  await getItemRow(page, card).click();
  await getButton(page, 'Mark as sold').click();
  await getButton(page, 'Save sale').click();
  await expect(getButton(page, 'Mark as sold')).toBeVisible();
  await getButton(page, 'Back').click();
  await user.sendRequest('POST', `/vault/items/${item.id}/sale`, {
    quantity: 3,
    disposedAt: E2E_TODAY,
  });
  await page.context().setOffline(false);
  await expect(getHeading(page, 'Couldn’t be saved')).toBeVisible();
  return { user, card, item };
}

test('acceptance check 11: offline, the Vault shows cached values and their date', async ({
  page,
  backend,
}) => {
  const { user, card } = await createOwner(backend);
  await backend.openApp(user);
  await waitForStoredQueries(page);
  await page.context().setOffline(true);

  await openTab(page, 'Vault');

  await expect(getItemRow(page, card)).toContainText('€10.00');
  await expect(
    page.getByText(/^Last updated 22\sAug, 14:\d\d$/).last(),
  ).toBeVisible();
});

test('Home opens from the cache after a restart with no server', async ({
  page,
  backend,
}) => {
  await openVault(page, backend);
  await waitForStoredQueries(page);
  await page.route(API_PATTERN, route => route.abort());

  await page.goto('/');

  await expect(getTotal(page)).toContainText('€30.00');
  await expect(page.getByRole('img', { name: /^Collection/ })).toBeVisible();
});

test('a 5xx keeps the cached view, and its banner retries', async ({
  page,
  backend,
}) => {
  const { user, card, item } = await openVault(page, backend);
  await user.sendRequest('PATCH', `/vault/items/${item.id}`, { quantity: 5 });
  const json = { statusCode: 503, code: 'server_error', message: 'Down.' };
  await page.route(API_PATTERN, route => route.fulfill({ status: 503, json }));
  // Reconnecting refetches the screen.
  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText('Couldn’t refresh')).toBeVisible();
  await expect(getItemRow(page, card)).toContainText('€30.00');

  await page.unroute(API_PATTERN);
  await getButton(page, 'Try again').click();

  await expect(getItemRow(page, card)).toContainText('€50.00');
  await expect(page.getByText('Couldn’t refresh')).toBeHidden();
});

test('an offline add survives a restart and a lost response, and is applied once', async ({
  page,
  backend,
}) => {
  const { user, card } = await createOwner(backend);
  await backend.openApp(user, `/card/${card.refId}/add`);
  await expect(getButton(page, 'Add to vault')).toBeVisible();
  await waitForStoredQueries(page);
  await page.context().setOffline(true);
  await getButton(page, 'Add to vault').click();
  await openTab(page, 'Vault');
  await expect(getHeading(page, 'Waiting to be sent')).toBeVisible();
  await waitForStoredText(page, 'wasAttempted');

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.route(
    '**/vault/items/batch',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await page.goto('/vault');

  await expect(getItemRow(page, card)).toHaveCount(2);
  await expect(getHeading(page, 'Waiting to be sent')).toBeHidden();
  expect(await user.sendRequest('GET', '/vault/summary')).toMatchObject({
    unitCount: 2,
  });
});

test('a second offline edit starts from the first', async ({
  page,
  backend,
}) => {
  const { card } = await openVault(page, backend);
  await page.context().setOffline(true);

  for (let editCount = 0; editCount < 2; editCount++) {
    await getItemRow(page, card).click();
    await getButton(page, 'Increase Quantity').click();
    await getButton(page, 'Save').click();
    await expect(getItemRow(page, card)).toContainText('Pending');
  }
  await page.context().setOffline(false);

  await expect(getItemRow(page, card)).toContainText('€50.00');
});

test('a refused queued write keeps its reason across a restart', async ({
  page,
  backend,
}) => {
  await queueRefusedSale(page, backend);

  await page.reload();

  await expect(page.getByRole('alert')).toContainText(
    'This has already been sold or opened.',
  );
});

test('a refused queued write can be retried', async ({ page, backend }) => {
  const { user, card, item } = await queueRefusedSale(page, backend);
  await user.sendRequest('DELETE', `/vault/items/${item.id}/disposal`);

  await page.getByRole('alert').getByRole('button').click();

  await expect(getItemRow(page, card)).toContainText('€20.00');
});

test('a refused queued write can be discarded', async ({ page, backend }) => {
  await queueRefusedSale(page, backend);

  await getButton(page, 'Discard').click();
  await page.getByRole('dialog').getByText('Discard', { exact: true }).click();

  await expect(page.getByText('Couldn’t be saved')).toBeHidden();
});
