import sharp from 'sharp';
import { renderSampleCard } from '../dev/sample-market';
import { createImage } from '../server/test/support/image-fixture';
import type { TestUser } from './support/Backend';
import { expect, test } from './support/fixtures';
import {
  choosePhoto,
  fetchPrice,
  formatEuros,
  getStatus,
  scanSamples,
} from './support/scan';
import { getButton } from './support/vault';

const SLAB = 'en:fw02-026?grade=10';

let user: TestUser;

test.beforeEach(async ({ backend }) => {
  user = await backend.createUser();
  await backend.openApp(user, '/scan');
});

/** Covers the set code and number, which alone tell this card from its reprint. */
async function createAmbiguousPhoto() {
  const cover = await createImage(630, 90).png().toBuffer();
  return sharp(await renderSampleCard('en:fw01-001', 630))
    .composite([{ input: cover, gravity: 'south' }])
    .jpeg()
    .toBuffer();
}

test('one tap changes the finish and its price', async ({ page }) => {
  const price = await fetchPrice(user, 'en:fw01-015', { finish: 'reverse' });
  await scanSamples(page, 'en:fw01-015');

  await page.getByRole('radio', { name: 'Reverse' }).click();

  await expect(getButton(page, `1 card · ${formatEuros(price)}`)).toBeVisible();
});

test('one tap changes the language', async ({ page }) => {
  await scanSamples(page, 'en:fw01-010');

  await page.getByRole('radio', { name: 'DE', exact: true }).click();

  await expect(page.getByRole('button', { name: /Hütling.*DE/ })).toBeVisible();
});

test('a candidate opens Card detail', async ({ page }) => {
  await scanSamples(page, 'de:fw01-010');

  await page.getByRole('button', { name: 'Hütling' }).click();

  await expect(page.getByRole('heading', { name: 'Hütling' })).toBeVisible();
});

test('a slab shows the price of its grade', async ({ page }) => {
  const price = await fetchPrice(user, 'en:fw02-026', { tier: 'PSA_10' });

  await scanSamples(page, SLAB);

  await expect(getStatus(page, 'Match · label reads PSA 10')).toBeVisible();
  await expect(page.getByRole('button', { name: '026/024' })).toContainText(
    formatEuros(price),
  );
});

test("a slab's grade is filled in on the form", async ({ page }) => {
  await scanSamples(page, SLAB);

  await getButton(page, 'Add to vault').click();

  await expect(getButton(page, 'Grade: PSA 10')).toBeVisible();
});

test('an unsure scan joins the total once a candidate is chosen', async ({
  page,
}) => {
  const price = await fetchPrice(user, 'en:fw02-022', { finish: 'normal' });
  await choosePhoto(page, await createAmbiguousPhoto());
  await expect(getStatus(page, 'Not sure')).toBeVisible();

  await page
    .getByRole('button', {
      name: 'Choose Kindlekit, Tidal Thunder 022/024 · EN',
    })
    .click();

  await expect(getButton(page, `1 card · ${formatEuros(price)}`)).toBeVisible();
});

test('a photo with no card can be identified by search', async ({ page }) => {
  await choosePhoto(page, await createImage(600, 800).jpeg().toBuffer());
  await expect(getStatus(page, 'Not sure')).toBeVisible();

  await getButton(page, 'Search instead').click();
  await page.getByRole('searchbox').fill('capling');
  await page.getByRole('button', { name: /Capling.*010/ }).click();

  await expect(getStatus(page, 'Your choice')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Capling' })).toBeVisible();
});
