import type { Page } from '@playwright/test';
import type { TestUser } from './support/Backend';
import { expect, test } from './support/fixtures';
import { fetchPrice, formatEuros, scanSamples } from './support/scan';
import { getButton } from './support/vault';

const LAGOONATL = 'en:fw01-015';
const SOLVARRA = 'en:fw01-003';

let user: TestUser;

test.beforeEach(async ({ page, backend }) => {
  user = await backend.createUser();
  await backend.openApp(user, '/scan');
  await scanSamples(page, LAGOONATL, SOLVARRA, LAGOONATL);
  await expect(page.getByRole('button', { name: '3 cards' })).toBeVisible();
});

/** Adds the stack from the review, and returns the vault as sorted `quantity refId finish` lines. */
async function addStack(page: Page) {
  await page.getByRole('button', { name: /^Add \d cards? to vault/ }).click();
  await expect(
    page.getByRole('tab', { name: 'Vault', selected: true }),
  ).toBeVisible();
  const { items } = await user.sendRequest('GET', '/vault/items');
  return items
    .map(
      (item: Record<string, string>) =>
        `${item.quantity} ${item.refId} ${item.finish}`,
    )
    .sort();
}

test('the stack and its total survive a restart', async ({ page }) => {
  const total =
    2 * (await fetchPrice(user, LAGOONATL)) +
    (await fetchPrice(user, SOLVARRA));

  await page.reload();

  await expect(
    getButton(page, `3 cards · ${formatEuros(total)}`),
  ).toBeVisible();
});

test('duplicates are counted and added as one item', async ({ page }) => {
  await getButton(page, 'Review all 3').click();

  await getButton(page, 'Increase quantity of Lagoonatl').click();

  expect(await addStack(page)).toEqual([
    `1 ${SOLVARRA} holo`,
    `3 ${LAGOONATL} holo`,
  ]);
});

test('one of two duplicates can be corrected', async ({ page }) => {
  await getButton(page, 'Review all 3').click();

  await getButton(page, 'Correct Lagoonatl').click();
  await page.getByRole('radio', { name: 'Reverse' }).last().click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Correct Lagoonatl')).toHaveCount(2);

  expect(await addStack(page)).toEqual([
    `1 ${SOLVARRA} holo`,
    `1 ${LAGOONATL} holo`,
    `1 ${LAGOONATL} reverse`,
  ]);
});

test('a removal can be undone', async ({ page }) => {
  await getButton(page, 'Review all 3').click();
  await getButton(page, 'Remove Lagoonatl').click();
  await expect(getButton(page, 'Add 1 card to vault')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Add 3 cards to vault')).toBeVisible();
});

test('a card added through Card detail is not added again with the stack', async ({
  page,
}) => {
  await page.getByRole('radio', { name: 'Solvarra' }).click();
  await page.getByRole('button', { name: '003/020' }).click();
  await getButton(page, 'Add to vault').click();
  await page.getByLabel('Purchase price (each)').fill('5');
  await getButton(page, 'Add to vault').click();
  await expect(page.getByRole('heading', { name: 'Solvarra' })).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Review all 2').click();

  expect(await addStack(page)).toEqual([
    `1 ${SOLVARRA} holo`,
    `2 ${LAGOONATL} holo`,
  ]);
});

test('one scanned card can be added offline', async ({ page, context }) => {
  await context.setOffline(true);

  await getButton(page, 'Add to vault').click();
  await page.getByLabel('Purchase price (each)').fill('5');
  await getButton(page, 'Add to vault').click();

  await expect(getButton(page, 'Review all 2')).toBeVisible();
});
