import type { Backend } from './support/Backend';
import { expect, test } from './support/fixtures';
import {
  createFlatTrend,
  createOwner,
  getButton,
  getItemRow,
  loadCard,
  openTab,
  pickDate,
} from './support/vault';

async function openAddForm(backend: Backend) {
  const card = await loadCard(backend, 'Slabwing', {
    raw_NM: { '2026-08-01': 8, '2026-08-22': 10 },
    PSA_10: createFlatTrend(80),
  });
  await backend.openApp(await backend.createUser(), `/card/${card.refId}/add`);
  return card;
}

test('acceptance check 5: a card added as PSA 10 has the PSA 10 value', async ({
  page,
  backend,
}) => {
  const card = await openAddForm(backend);

  await page.getByRole('radio', { name: 'PSA' }).click();
  await getButton(page, 'Add to vault').click();
  await openTab(page, 'Vault');

  await expect(getItemRow(page, card)).toContainText(/PSA 10.*€80\.00/);
});

test('the form previews an estimate for a grade with no price', async ({
  page,
  backend,
}) => {
  await openAddForm(backend);

  await page.getByRole('radio', { name: 'BGS' }).click();

  await expect(page.getByRole('group', { name: 'Preview' })).toContainText(
    /Estimated from raw.*≈\s€10\.00/,
  );
});

test('the form offers only the grades that the grader gives', async ({
  page,
  backend,
}) => {
  await openAddForm(backend);
  await page.getByRole('radio', { name: 'PSA' }).click();

  await getButton(page, 'Grade: PSA 10').click();

  await expect(page.getByRole('radio', { name: /^PSA 9/ })).toHaveText([
    'PSA 9',
  ]);
});

test('a purchase price with a decimal comma gives the profit', async ({
  page,
  backend,
}) => {
  const card = await openAddForm(backend);

  await page.getByLabel('Purchase price (each)').fill('5,50');
  await getButton(page, 'Add to vault').click();
  await openTab(page, 'Vault');

  await expect(getItemRow(page, card)).toContainText('+€4.50 · 81.8%');
});

test('a back-dated card with no purchase price costs the price of that day', async ({
  page,
  backend,
}) => {
  const card = await openAddForm(backend);

  await pickDate(page, 'Acquired on', '2026-08-05');
  await getButton(page, 'Add to vault').click();
  await openTab(page, 'Vault');

  await expect(getItemRow(page, card)).toContainText('+€2.00 · 25.0%');
});

test('an invalid amount is reported beside its field', async ({
  page,
  backend,
}) => {
  await openAddForm(backend);

  await page.getByLabel('Purchase price (each)').fill('5,5,0');
  await getButton(page, 'Add to vault').click();

  await expect(page.getByRole('alert')).toHaveText(
    'Enter an amount such as 5.50',
  );
});

test('a full vault opens the Paywall and keeps the input', async ({
  page,
  backend,
}) => {
  const { user, card } = await createOwner(backend, { quantity: 300 });
  await backend.openApp(user, `/card/${card.refId}/add`);
  await page.getByLabel('Purchase price (each)').fill('7');

  await getButton(page, 'Add to vault').click();

  await expect(page).toHaveURL('/pro?reason=vault');
  await getButton(page, 'Back').click();
  await expect(page.getByLabel('Purchase price (each)')).toHaveValue('7');
});
