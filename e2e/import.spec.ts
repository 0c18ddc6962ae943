import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';

async function chooseFile(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'cards.csv', mimeType: 'text/csv', buffer });
}

test('acceptance check 9: of 10 rows with 2 unknown, 8 are added and 2 are skipped with their row numbers', async ({
  page,
  backend,
}) => {
  const rows = Array(10).fill('Kindlekit,EMG,1');
  rows[2] = 'No such card,XXX,900';
  rows[8] = 'Another unknown,XXX,901';
  await backend.openApp(await backend.createUser(), '/import');
  await chooseFile(
    page,
    Buffer.from(['Name,Set code,Number', ...rows].join('\n')),
  );

  await page.getByRole('button', { name: 'Import 8 rows' }).click();

  await expect(page.getByText('8 rows added')).toBeVisible();
  await expect(page.getByText('2 rows skipped')).toBeVisible();
  await expect(page.getByText(/^Row \d+/)).toHaveText([
    /^Row 4: No such card/,
    /^Row 10: Another unknown/,
  ]);
  await page.getByRole('button', { name: 'Open vault' }).click();
  await expect(page.getByRole('button', { name: /Kindlekit/ })).toHaveCount(8);
});

test('an ambiguous row is added once its card is picked', async ({
  page,
  backend,
}) => {
  const user = await backend.createUser();
  await backend.openApp(user, '/import');
  await chooseFile(page, Buffer.from('Name\nPyrrhalon'));

  await page.getByRole('radio', { name: /Moonlit Vale/ }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Import 1 row' }).click();

  await expect(page.getByText('1 row added')).toBeVisible();
  expect((await user.sendRequest('GET', '/vault/items')).items).toMatchObject([
    { refId: 'en:fw03-020' },
  ]);
});

test('a column with an unknown header can be mapped', async ({
  page,
  backend,
}) => {
  await backend.openApp(await backend.createUser(), '/import');
  await chooseFile(page, Buffer.from('Creature,Set\nKindlekit,EMG'));

  await page.getByRole('button', { name: 'Creature: Ignored' }).click();
  await page.getByRole('radio', { name: 'Name', exact: true }).click();

  await expect(
    page.getByRole('button', { name: 'Import 1 row' }),
  ).toBeEnabled();
});

test('an upgrade from the preview makes room for the whole file', async ({
  page,
  backend,
}) => {
  await backend.openApp(await backend.createUser(), '/import');
  await chooseFile(page, Buffer.from('Name,Set,Quantity\nKindlekit,EMG,301'));

  await page.getByRole('button', { name: 'See plans' }).click();
  await page.getByRole('button', { name: 'Subscribe to Pro' }).click();

  await expect(
    page.getByRole('button', { name: 'Import 1 row' }),
  ).toBeEnabled();
});

test('a free user exports the vault from Settings', async ({
  page,
  backend,
}) => {
  const user = await backend.createUser();
  await user.sendRequest('POST', '/vault/items', {
    refType: 'card',
    refId: 'de:fw01-001',
    quantity: 1,
    acquiredAt: '2026-08-01',
  });
  await backend.openApp(user, '/settings');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export CSV' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^\ufeffset_name,.*\n.*Zündelfux,de:fw01-001/,
  );
});
