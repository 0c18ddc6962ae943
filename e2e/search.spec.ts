import { expect, test } from './support/fixtures';

test.beforeEach(async ({ backend, page }) => {
  await backend.openApp(await backend.createUser(), '/search');
  await page.getByRole('heading', { name: 'Most valuable' }).waitFor();
});

test('a misspelled German name leads to the German card', async ({ page }) => {
  await page.getByRole('searchbox').pressSequentially('lodrakon 23');
  await page
    .getByRole('button', { name: /^Lohdrakon.*023\/020 · DE.*€/ })
    .click();

  await expect(page.getByRole('heading', { name: 'Lohdrakon' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Language: German' }),
  ).toBeVisible();
});

test('the set and type filters narrow the list', async ({ page }) => {
  await page.getByRole('button', { name: 'Set', exact: true }).click();
  await page.getByRole('radio', { name: /Ember Grove/ }).click();
  await page.getByRole('button', { name: 'Type', exact: true }).click();
  await page.getByRole('radio', { name: 'Booster box' }).click();

  await expect(page.getByRole('button', { name: /€/ })).toHaveText([
    /Ember Grove Booster Box/,
  ]);
});

test('an empty result offers to clear the filters', async ({ page }) => {
  await page.getByRole('searchbox').fill('capling');
  await page.getByRole('button', { name: 'Language', exact: true }).click();
  await page.getByRole('radio', { name: 'Japanese' }).click();
  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expect(page.getByRole('button', { name: /^Capling/ })).toBeVisible();
});

test('scrolling loads further pages', async ({ page }) => {
  await page.getByRole('button', { name: /€/ }).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await page.getByText('Pilferkin').count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test('a failed search can be retried', async ({ page }) => {
  await page.route('**/api/search?*', route => route.abort());
  await page.getByRole('searchbox').fill('capling');
  await expect(page.getByText('Couldn’t load this')).toBeVisible();

  await page.unroute('**/api/search?*');
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: /^Capling/ })).toBeVisible();
});
