import type { Page } from '@playwright/test';
import type { Backend } from './support/Backend';
import { E2E_TODAY } from './support/constants';
import { expect, test } from './support/fixtures';
import {
  chooseOption,
  createOwner,
  getButton,
  getItemRow,
  getTotal,
  pickDate,
} from './support/vault';

/** Opens an item of 4 cards that cost €8 each and are worth €10 each. */
async function openItem(page: Page, backend: Backend) {
  const owner = await createOwner(backend, {
    quantity: 4,
    purchasePriceEur: '8.00',
  });
  await backend.openApp(owner.user, '/vault');
  await getItemRow(page, owner.card).click();
  return owner;
}

test('an item shows its value since purchase', async ({ page, backend }) => {
  await openItem(page, backend);

  await expect(
    page.getByRole('img', { name: 'Value since purchase' }),
  ).toHaveAccessibleName(/from €40\.00 on 1\sAug\s2026/);
});

test('an edit shows in the list and the total', async ({ page, backend }) => {
  const { card } = await openItem(page, backend);

  await getButton(page, 'Increase Quantity').click();
  await page.getByLabel('Purchase price (each)').fill('12.50');
  await getButton(page, 'Save').click();

  await expect(getItemRow(page, card)).toContainText('−€12.50 · 20.0%');
  await expect(getTotal(page)).toContainText('€50.00');
});

test('an edit changes the language and the grade', async ({
  page,
  backend,
}) => {
  const { card } = await openItem(page, backend);

  await page.getByRole('radio', { name: 'DE', exact: true }).click();
  await page.getByRole('radio', { name: 'CGC' }).click();
  await chooseOption(page, 'Grade', 'CGC 9.5');
  await getButton(page, 'Save').click();

  await expect(getItemRow(page, card)).toContainText(/CGC 9\.5.*·\sDE/);
});

test('an invalid amount is not saved', async ({ page, backend }) => {
  await openItem(page, backend);

  await page.getByLabel('Purchase price (each)').fill('8.005');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText(
    'Enter an amount such as 5.50',
  );
});

test('leaving an edited item asks first', async ({ page, backend }) => {
  await openItem(page, backend);
  await page.getByLabel('Note').fill('From a trade');

  await getButton(page, 'Back').click();

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('a partial sale keeps the rest and realises its profit', async ({
  page,
  backend,
}) => {
  const { card } = await openItem(page, backend);

  await getButton(page, 'Mark as sold').click();
  await page.getByLabel('Sale price (each)').fill('15');
  await getButton(page, 'Save sale').click();

  await expect(
    page.getByRole('textbox', { name: 'Quantity', exact: true }),
  ).toHaveValue('3');
  await getButton(page, 'Back').click();
  await chooseOption(page, 'Filter', 'Sold');
  await expect(getItemRow(page, card)).toContainText('€15.00+€7.00 · 87.5%');
});

test('a sale cannot be dated before the purchase', async ({
  page,
  backend,
}) => {
  await openItem(page, backend);
  await getButton(page, 'Mark as sold').click();

  await pickDate(page, 'Sold on', '2026-07-31');
  await getButton(page, 'Save sale').click();

  await expect(page.getByRole('alert')).toHaveText(
    'This can’t be before you acquired it, on 1 Aug 2026',
  );
});

test('a refused sale shows its reason and keeps the input', async ({
  page,
  backend,
}) => {
  const { user, item } = await openItem(page, backend);
  await getButton(page, 'Mark as sold').click();
  await page.getByRole('textbox', { name: 'Quantity sold' }).fill('4');
  await user.sendRequest('PATCH', `/vault/items/${item.id}`, { quantity: 2 });

  await getButton(page, 'Save sale').click();

  await expect(page.getByRole('alert')).toContainText('You only own 2');
  await expect(
    page.getByRole('textbox', { name: 'Quantity sold' }),
  ).toHaveValue('4');
});

test('undoing a sale returns the card to the total', async ({
  page,
  backend,
}) => {
  const { user, card, item } = await createOwner(backend, { quantity: 4 });
  await user.sendRequest('POST', `/vault/items/${item.id}/sale`, {
    quantity: 1,
    disposedAt: E2E_TODAY,
  });
  await backend.openApp(user, '/vault?filter=sold');

  await getItemRow(page, card).click();
  await getButton(page, 'Undo sale').click();

  await expect(getTotal(page)).toContainText('€40.00');
});

test('an opened product stays listed but leaves the total', async ({
  page,
  backend,
}) => {
  const user = await backend.createUser();
  const { entry } = await user.sendRequest('POST', '/vault/items', {
    refType: 'sealed',
    refId: 'sealed:9901901',
    quantity: 1,
    acquiredAt: '2026-08-01',
  });
  await backend.openApp(user, '/vault');
  await getItemRow(page, entry).click();

  await getButton(page, 'Mark as opened').click();
  await getButton(page, 'Save as opened').click();
  await expect(getButton(page, 'Mark as sealed again')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getItemRow(page, entry)).toContainText('Opened 22 Aug');
  await expect(getTotal(page)).toContainText('€0.00');
});

test('a deleted item comes back with Undo', async ({ page, backend }) => {
  const { card } = await openItem(page, backend);
  await page.getByRole('button', { name: /^Delete/ }).click();
  await expect(getButton(page, 'Scan your first card')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getItemRow(page, card)).toContainText('€40.00');
});
