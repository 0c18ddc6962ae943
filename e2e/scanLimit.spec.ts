import type { Page } from '@playwright/test';
import type { Backend } from './support/Backend';
import { expect, test } from './support/fixtures';
import { choosePhoto, fetchSamplePhoto, getStatus } from './support/scan';
import { getButton, openTab } from './support/vault';

test.use({ permissions: ['camera'] });

async function createUserWithScans(
  page: Page,
  backend: Backend,
  scanCount: number,
) {
  const user = await backend.createUser();
  const photo = await fetchSamplePhoto(page, 'en:fw01-010');
  for (let index = 0; index < scanCount; index++) {
    await page.request.post('/api/scans', {
      headers: { Authorization: `Bearer ${user.tokens.accessToken}` },
      multipart: {
        image: { name: 'card.jpg', mimeType: 'image/jpeg', buffer: photo },
      },
      failOnStatusCode: true,
    });
  }
  return { user, photo };
}

test('acceptance check 3: after 20 scans, Scan opens the Paywall and cannot capture', async ({
  page,
  backend,
}) => {
  const { user } = await createUserWithScans(page, backend, 20);
  await backend.openApp(user);

  await openTab(page, 'Scan');
  await expect(
    page.getByRole('heading', { name: 'Foilworth Pro' }),
  ).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Get unlimited scans')).toBeVisible();
  await expect(getButton(page, 'Scan card')).toBeHidden();
  await expect(getButton(page, 'Choose a photo')).toBeHidden();
});

test.describe('across midnight', () => {
  test.use({ hasOwnServer: true });

  test('an offline scan past the limit waits for the next day', async ({
    page,
    context,
    backend,
  }) => {
    const { user, photo } = await createUserWithScans(page, backend, 19);
    await backend.openApp(user, '/scan');
    await expect(page.getByText('1 scan left today')).toBeVisible();
    await context.setOffline(true);
    await choosePhoto(page, photo);
    await choosePhoto(page, photo);
    await context.setOffline(false);
    await expect(getStatus(page, 'Waiting for tomorrow')).toBeVisible();

    await backend.setTime('2026-08-23T06:00:00Z');
    await page.reload();

    await expect(page.getByRole('button', { name: '2 cards' })).toBeVisible();
  });
});
