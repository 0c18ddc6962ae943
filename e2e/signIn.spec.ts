import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Backend } from './support/Backend';
import { expect, test } from './support/fixtures';

async function requestCode(page: Page, backend: Backend) {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect.poll(() => backend.listMail(email)).toHaveLength(1);
  const [mail] = await backend.listMail(email);
  return mail.subject.match(/\d{6}/)![0];
}

async function submitCode(page: Page, code: string) {
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('an e-mailed code signs in, and the session survives a restart', async ({
  page,
  backend,
}) => {
  await submitCode(page, await requestCode(page, backend));
  await expect(page.getByRole('tab', { name: 'Vault' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Vault' })).toBeVisible();
});

test('a wrong code shows its reason', async ({ page, backend }) => {
  const code = await requestCode(page, backend);

  await submitCode(page, code === '000000' ? '000001' : '000000');

  await expect(page.getByRole('alert')).toContainText(
    'That code is wrong or has expired',
  );
});

test('a malformed address is reported beside the field', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('E-mail address').fill('no-at-sign');

  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByRole('alert')).toHaveText(
    'Enter an address such as name@example.com',
  );
});
