import { expect, type Page } from '@playwright/test';
import type { TestUser } from './Backend';
import { getButton } from './vault';

const EURO_FORMAT = new Intl.NumberFormat('en-GB', {
  style: 'currency',
  currency: 'EUR',
});

export function formatEuros(amount: number) {
  return EURO_FORMAT.format(amount);
}

/** `sample` is a refId of the sample market, optionally followed by `?grade=10`. */
export async function fetchSamplePhoto(page: Page, sample: string) {
  return (await page.request.get(`/api/dev/sample-photos/${sample}`)).body();
}

export async function fetchPrice(
  user: TestUser,
  refId: string,
  { tier = 'raw_NM', finish = 'holo' } = {},
) {
  const { tiers } = await user.sendRequest(
    'GET',
    `/cards/${refId}/prices?finish=${finish}`,
  );
  return Number(
    tiers.find((price: { tier: string }) => price.tier === tier).valueEur,
  );
}

export function getStatus(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** Puts `photo` on the stack through the photo picker. It does not wait for the result. */
export async function choosePhoto(page: Page, photo: Buffer) {
  const thumbnails = page
    .getByRole('radiogroup', { name: 'Scanned cards' })
    .getByRole('radio');
  const pendingChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  const previousCount = await thumbnails.count();
  await (
    await pendingChooser
  ).setFiles({ name: 'card.jpg', mimeType: 'image/jpeg', buffer: photo });
  await expect(thumbnails).toHaveCount(previousCount + 1);
}

export async function scanSamples(page: Page, ...samples: string[]) {
  for (const sample of samples) {
    await choosePhoto(page, await fetchSamplePhoto(page, sample));
  }
}
