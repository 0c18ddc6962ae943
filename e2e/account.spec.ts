import type { Page } from '@playwright/test';
import { E2E_TODAY } from './support/constants';
import { expect, expectAccessible, test } from './support/fixtures';

const ITEM = {
  refType: 'card',
  refId: 'en:fw01-023',
  quantity: 1,
  condition: 'NM',
  acquiredAt: E2E_TODAY,
};

async function openProviderLogin(page: Page, email: string) {
  const pendingPopup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue with Local ID' }).click();
  const popup = await pendingPopup;
  await popup.getByLabel('E-mail address').fill(email);
  return popup;
}

test('social sign-in opens the account of a verified address', async ({
  page,
  backend,
}) => {
  const user = await backend.createUser();
  await page.goto('/');
  const popup = await openProviderLogin(page, user.email);

  await popup.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('button', { name: 'My profile' }).click();
  await expect(page.getByText(`@${user.handle}`)).toBeVisible();
});

test('social sign-in with an unverified address shows the reason', async ({
  page,
}) => {
  await page.goto('/');
  const popup = await openProviderLogin(page, 'unverified@example.com');
  await popup.getByLabel('The address is verified').uncheck();

  await popup.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('alert')).toContainText(
    'no verified e-mail address',
  );
});

test('cancelling at the provider is no error', async ({ page }) => {
  await page.goto('/');
  const popup = await openProviderLogin(page, '');

  await popup.getByRole('button', { name: 'Cancel' }).click();

  await expect(
    page.getByRole('button', { name: 'Continue with Local ID' }),
  ).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('acceptance check 12: deleting the account signs out, and signing in again shows an empty app', async ({
  page,
  backend,
}) => {
  const user = await backend.createUser();
  await user.sendRequest('POST', '/vault/items', ITEM);
  await backend.openApp(user, '/settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByText('Sign in or create an account')).toBeVisible();
  const popup = await openProviderLogin(page, user.email);
  await popup.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Scan your first card').first()).toBeVisible();
  await expect(page.getByText('€0.00')).toBeVisible();
});

test('Settings saves a notification switch', async ({ page, backend }) => {
  const user = await backend.createUser();
  await backend.openApp(user, '/settings');

  await page.getByRole('switch', { name: 'E-mail notifications' }).click();

  await expect
    .poll(() => user.sendRequest('GET', '/me'))
    .toMatchObject({ emailAlertsEnabled: false });
});

test('Settings saves the time zone', async ({ page, backend }) => {
  const user = await backend.createUser();
  await backend.openApp(user, '/settings');
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('searchbox').fill('lisbon');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Europe/Lisbon' }).click();

  await expect
    .poll(() => user.sendRequest('GET', '/me'))
    .toMatchObject({ timezone: 'Europe/Lisbon' });
});

test('signing out with nothing unsent asks no question', async ({
  page,
  backend,
}) => {
  await backend.openApp(await backend.createUser(), '/settings');

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Sign in or create an account')).toBeVisible();
});

test('signing out warns about an unsent draft', async ({ page, backend }) => {
  const user = await backend.createUser();
  const item = await user.sendRequest('POST', '/vault/items', ITEM);
  await page.route('**/api/media?*', route => route.abort());
  await backend.openApp(user, `/share?itemId=${item.id}`);
  await page.getByRole('button', { name: 'Post to feed' }).click();
  await expect(page.getByText('Saved as a draft')).toBeVisible();
  await page.goto('/settings');

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('exists only on this phone')).toBeVisible();
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('the profile takes the device’s language', async ({ backend }) => {
    const user = await backend.createUser();

    await backend.openApp(user, '/settings');

    await expect
      .poll(() => user.sendRequest('GET', '/me'))
      .toMatchObject({ language: 'de' });
  });
});
