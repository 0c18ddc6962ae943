import type { Page } from '@playwright/test';
import { E2E_TODAY } from './support/constants';
import { expect, test } from './support/fixtures';
import {
  addItem,
  createFlatTrend,
  createOwner,
  getButton,
  getItemRow,
  getTotal,
  loadCard,
} from './support/vault';

// A rise of 20% three days ago.
const RISING_TREND = { '2026-08-01': 100, '2026-08-19': 120, [E2E_TODAY]: 120 };

function getChart(page: Page) {
  return page.getByRole('img', { name: /^Collection value/ });
}

function getBreakdownRow(page: Page, label: string) {
  return page.getByText(label, { exact: true }).locator('..');
}

test('acceptance check 1: a new account sees a prompt, €0.00 and no chart', async ({
  page,
  backend,
}) => {
  await backend.openApp(await backend.createUser());

  await expect(getButton(page, 'Scan your first card')).toBeVisible();
  await expect(getTotal(page)).toContainText('€0.00');
  await expect(getChart(page)).toHaveCount(0);
});

test('the empty state leads to Scan', async ({ page, backend }) => {
  await backend.openApp(await backend.createUser());

  await getButton(page, 'Scan your first card').click();

  await expect(page).toHaveURL('/scan');
});

test('acceptance check 6: a rise before the purchase is not in the 7-day change', async ({
  page,
  backend,
}) => {
  const card = await loadCard(backend, 'Riserook', { raw_NM: RISING_TREND });
  await backend.openApp(await backend.createUser(), `/card/${card.refId}/add`);

  await getButton(page, 'Add to vault').click();

  await expect(getTotal(page)).toContainText('€120.00');
  await expect(page.getByText(/^€0\.00 .*in 7 days$/)).toBeVisible();
});

test('a rise while the card is owned is in the 7-day change', async ({
  page,
  backend,
}) => {
  const user = await backend.createUser();
  await addItem(
    user,
    await loadCard(backend, 'Riserook', { raw_NM: RISING_TREND }),
  );

  await backend.openApp(user);

  await expect(page.getByText('▲ €20.00 (20.0%) in 7 days')).toBeVisible();
});

test('a mover opens its card', async ({ page, backend }) => {
  const user = await backend.createUser();
  const card = await loadCard(backend, 'Riserook', { raw_NM: RISING_TREND });
  await addItem(user, card);
  await backend.openApp(user);

  await getItemRow(page, card).filter({ hasText: '+€20.00' }).click();

  await expect(page.getByRole('heading', { name: card.name })).toBeVisible();
});

test('a purchase is shown as added, not as a market move', async ({
  page,
  backend,
}) => {
  const user = await backend.createUser();
  const card = await loadCard(backend, 'Stillpond', {
    raw_NM: createFlatTrend(500),
  });
  await addItem(user, card, { acquiredAt: '2026-08-20' });

  await backend.openApp(user);

  await expect(getBreakdownRow(page, 'Added')).toContainText('+€500.00');
  await expect(getBreakdownRow(page, 'Market')).toContainText('€0.00');
});

test('scrubbing the chart shows the total and parts of a day', async ({
  page,
  backend,
}) => {
  const user = await backend.createUser();
  await addItem(
    user,
    await loadCard(backend, 'Riserook', { raw_NM: RISING_TREND }),
  );
  await backend.openApp(user);
  await getChart(page).locator('svg').waitFor();
  const { x, y } = (await getChart(page).boundingBox())!;

  await page.mouse.move(x + 100, y + 50);
  await page.mouse.down();
  await page.mouse.move(x + 2, y + 50, { steps: 5 });

  await expect(getTotal(page)).toHaveText(/^1\sAug\s2026.*€100\.00$/);
  await expect(getBreakdownRow(page, 'Added')).toContainText('+€100.00');
  await expect(getBreakdownRow(page, 'Market')).toHaveText('Market€0.00');
});

test.describe('on a small touch screen', () => {
  test.use({ hasTouch: true, viewport: { width: 360, height: 480 } });

  test('a vertical swipe on the chart scrolls', async ({ page, backend }) => {
    await backend.openApp((await createOwner(backend)).user);
    await getChart(page).locator('svg').waitFor();
    const { x, y } = (await getChart(page).boundingBox())!;
    const session = await page.context().newCDPSession(page);

    for (let distance = 0; distance <= 200; distance += 20) {
      await session.send('Input.dispatchTouchEvent', {
        type: distance === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: x + 100, y: y + 100 - distance }],
      });
    }

    await expect(getTotal(page)).not.toBeInViewport();
  });
});

test('the 1y chart starts on the day of an older purchase', async ({
  page,
  backend,
}) => {
  const user = await backend.createUser();
  const card = await loadCard(backend, 'Oldoak', {
    raw_NM: { '2026-03-01': 40, [E2E_TODAY]: 50 },
  });
  await addItem(user, card, { acquiredAt: '2026-03-05' });
  await backend.openApp(user);

  await page.getByRole('radio', { name: '1y' }).click();

  await expect(getChart(page)).toHaveAccessibleName(
    /from €40\.00 on 5\sMar\s2026 to €50\.00 on 22\sAug\s2026/,
  );
});

test('the count with no price opens its list', async ({ page, backend }) => {
  const { user, card } = await createOwner(backend);
  const unpricedCard = await loadCard(backend, 'Nullnewt', {});
  await addItem(user, unpricedCard);
  await backend.openApp(user);

  await getButton(page, '1 with no price yet').click();

  await expect(getItemRow(page, unpricedCard)).toContainText('No price yet');
  await expect(getItemRow(page, card)).toHaveCount(0);
});

test('the estimated amount opens its list', async ({ page, backend }) => {
  const { user, card } = await createOwner(backend);
  await addItem(user, card, { grader: 'BGS', grade: 8.5 });
  await backend.openApp(user);

  await getButton(page, '€10.00 estimated').click();

  await expect(getItemRow(page, card)).toHaveText([/Estimated from raw/]);
});
