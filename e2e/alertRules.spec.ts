import { createRuleOwner, setPushState } from './support/alerts';
import { E2E_TODAY } from './support/constants';
import { expect, test } from './support/fixtures';
import {
  createOwner,
  getButton,
  getItemRow,
  loadCard,
  pickDate,
} from './support/vault';

test('a watched card is listed with its price and weekly move', async ({
  page,
  backend,
}) => {
  const card = await loadCard(backend, 'Mossback', {
    raw_NM: { '2026-08-10': 10, [E2E_TODAY]: 12 },
  });
  await backend.openApp(await backend.createUser(), `/card/${card.refId}`);

  await getButton(page, 'Watch').click();
  await getButton(page, 'View').click();

  await expect(getItemRow(page, card)).toContainText('€12.00▲ 20.0%');
});

test('an alert on a vault item is listed with its threshold and base', async ({
  page,
  backend,
}) => {
  const { user, item } = await createOwner(backend);
  await backend.openApp(user, `/vault/items/${item.id}`);
  await getButton(page, 'Set alert').click();
  await getButton(page, 'Subscribe to Pro').click();

  await page.getByRole('radio', { name: 'Falls', exact: true }).click();
  await page.getByLabel('By at least (%)').fill('7,5');
  await getButton(page, 'Save alert').click();
  await expect(page.getByText('Alert saved')).toBeVisible();

  await page.goto('/alerts');
  await expect(page.getByText('Falls 7.5% from €10.00')).toBeVisible();
});

test('a new alert can target a searched sealed product', async ({
  page,
  backend,
}) => {
  const product = { name: 'Ember Grove Booster Box' };
  await backend.openApp(await backend.createUser('pro'), '/alerts');

  await getButton(page, 'New alert').click();
  await page.getByRole('radio', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill(product.name);
  await getItemRow(page, product).click();
  await getButton(page, 'Save alert').click();

  await expect(getItemRow(page, product)).toContainText('Rises or falls 10%');
});

test('a rule that is switched off is listed as paused', async ({
  page,
  backend,
}) => {
  const { user, card } = await createRuleOwner(backend);
  await backend.openApp(user, '/alerts');

  await getItemRow(page, card).click();
  await page.getByRole('switch', { name: 'Alert is on' }).click();
  await getButton(page, 'Save alert').click();

  await expect(getItemRow(page, card)).toContainText('Paused');
});

test('a deleted rule leaves the list', async ({ page, backend }) => {
  const { user, card } = await createRuleOwner(backend);
  await backend.openApp(user, '/alerts');

  await getItemRow(page, card).click();
  await getButton(page, 'Delete alert').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No alerts yet')).toBeVisible();
});

test('values out of range are refused beside their fields', async ({
  page,
  backend,
}) => {
  const { user, card } = await createRuleOwner(backend);
  await backend.openApp(user, `/card/${card.refId}/alert`);

  await page.getByLabel('By at least (%)').fill('101');
  await page.getByRole('textbox', { name: 'Cooldown (hours)' }).fill('0');
  await getButton(page, 'Save alert').click();

  await expect(page.getByRole('alert')).toHaveText([
    'Enter 1 to 100, with at most one decimal',
    'Enter a whole number from 1 to 168',
  ]);
});

test('a save that fails shows the reason and keeps the input', async ({
  page,
  backend,
}) => {
  const { user, card } = await createRuleOwner(backend);
  await backend.openApp(user, `/card/${card.refId}/alert`);
  await page.getByLabel('By at least (%)').fill('25');
  await page.context().setOffline(true);

  await getButton(page, 'Save alert').click();

  await expect(page.getByRole('alert')).toContainText('Can’t reach Foilworth');
  await expect(page.getByLabel('By at least (%)')).toHaveValue('25');
});

test('removing a watch that has a rule asks first', async ({
  page,
  backend,
}) => {
  const { user, card } = await createRuleOwner(backend);
  await backend.openApp(user, `/card/${card.refId}`);

  await getButton(page, 'Stop watching').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Stop watching' })
    .click();

  await expect(getButton(page, 'Set alert')).toBeVisible();
});

test('the start of quiet hours can be changed', async ({ page, backend }) => {
  const user = await backend.createUser('pro');
  await backend.openApp(user, '/alerts');

  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await pickDate(page, 'From', '23:30');

  await expect
    .poll(() => user.sendRequest('GET', '/me'))
    .toMatchObject({ quietStart: '23:30', quietEnd: '07:00' });
});

test('a banner says when notifications are denied', async ({
  page,
  backend,
}) => {
  await setPushState(page, 'permission', 'denied');

  await backend.openApp(await backend.createUser('pro'), '/alerts');

  await expect(
    page.getByText('Notifications are blocked on this phone.'),
  ).toBeVisible();
});
