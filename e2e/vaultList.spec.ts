import type { Page } from '@playwright/test';
import type { Backend } from './support/Backend';
import { expect, test } from './support/fixtures';
import { waitForStoredText } from './support/storage';
import {
  addItem,
  chooseOption,
  createFlatTrend,
  getButton,
  getItemRow,
  getTotal,
  loadCard,
} from './support/vault';

/** Dearwolf is a PSA 9 worth €50 at a loss. Cheapmoth is raw, and worth €5 at a profit. */
async function openVault(backend: Backend) {
  const user = await backend.createUser('pro');
  const gradedCard = await loadCard(backend, 'Dearwolf', {
    PSA_9: createFlatTrend(50),
    PSA_10: createFlatTrend(200),
  });
  const rawCard = await loadCard(backend, 'Cheapmoth', {
    raw_NM: createFlatTrend(5),
  });
  await addItem(user, gradedCard, {
    grader: 'PSA',
    grade: 9,
    purchasePriceEur: '60',
  });
  await addItem(user, rawCard, { purchasePriceEur: '1' });
  await backend.openApp(user, '/vault');
  return { gradedCard, rawCard };
}

function getRows(page: Page) {
  return page.getByRole('button', { name: /(Dearwolf|Cheapmoth).*€/ });
}

test('the list starts with the highest value', async ({ page, backend }) => {
  await openVault(backend);

  await expect(getRows(page)).toHaveText([/Dearwolf/, /Cheapmoth/]);
});

test('the list sorts by change', async ({ page, backend }) => {
  await openVault(backend);

  await chooseOption(page, 'Sort by', 'Biggest profit');

  await expect(getRows(page)).toHaveText([/Cheapmoth/, /Dearwolf/]);
});

test('the list filters by set', async ({ page, backend }) => {
  const { gradedCard } = await openVault(backend);

  await chooseOption(page, 'Set', gradedCard.setName);

  await expect(getRows(page)).toHaveText([/Dearwolf/]);
});

test('a filter with no match can be cleared', async ({ page, backend }) => {
  await openVault(backend);
  await chooseOption(page, 'Filter', 'Sealed');

  await getButton(page, 'Show everything').click();

  await expect(getRows(page)).toHaveCount(2);
});

test('the list is searched by name', async ({ page, backend }) => {
  await openVault(backend);

  await getButton(page, 'Search your vault').click();
  await page.getByRole('searchbox').fill('cheap');

  await expect(getRows(page)).toHaveText([/Cheapmoth/]);
});

test('after a restart with no server, the list sorts, filters and searches', async ({
  page,
  backend,
}) => {
  const { gradedCard } = await openVault(backend);
  await waitForStoredText(
    page,
    'getVaultSummary',
    'getVaultSets',
    'expiryTime',
  );
  await page.route('**/api/**', route => route.abort());
  await page.reload();

  await chooseOption(page, 'Sort by', 'Biggest profit');
  await expect(getRows(page)).toHaveText([/Cheapmoth/, /Dearwolf/]);

  await chooseOption(page, 'Set', gradedCard.setName);
  await expect(getRows(page)).toHaveText([/Dearwolf/]);

  await getButton(page, 'Search your vault').click();
  await page.getByRole('searchbox').fill('cheap');
  await expect(getButton(page, 'Show everything')).toBeVisible();
});

test('scrolling loads the following pages', async ({ page, backend }) => {
  const user = await backend.createUser('pro');
  const { refId } = await loadCard(backend, 'Manymole', {
    raw_NM: createFlatTrend(1),
  });
  const items = Array.from({ length: 120 }, (_, index) => ({
    refType: 'card',
    refId,
    quantity: index + 1,
    acquiredAt: '2026-08-01',
  }));
  await user.sendRequest('POST', '/vault/items/batch', { items });
  await backend.openApp(user, '/vault');
  await page.getByRole('button', { name: '€120.00' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByRole('button', { name: '€1.00' }).count()).toBe(1);
  }).toPass({ intervals: [200] });
});

test('the all-PSA-10 value names the card that would gain most', async ({
  page,
  backend,
}) => {
  const { gradedCard } = await openVault(backend);

  await page.getByRole('button', { name: 'If all PSA 10' }).click();

  await expect(getTotal(page)).toContainText('€205.00');
  await expect(page.getByText('real PSA 10 price: 1 of 2')).toBeVisible();
  await expect(getItemRow(page, gradedCard)).toContainText('+€150.00');
});
