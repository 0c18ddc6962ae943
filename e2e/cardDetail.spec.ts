import { E2E_TODAY } from './support/constants';
import { expect, test } from './support/fixtures';
import { waitForStoredText } from './support/storage';

const REF_ID = 'en:detail-1';
const CARD_PATH = `/card/${REF_ID}`;

test.beforeEach(async ({ backend }) => {
  await backend.loadMarket({
    cards: [
      { refId: REF_ID, name: 'Quartzhorn', finishes: ['normal', 'reverse'] },
      { refId: 'de:detail-1', name: 'Quarzbock' },
    ],
    prices: [
      {
        refId: REF_ID,
        trend: { '2026-08-15': 8, [E2E_TODAY]: 10 },
        askLow: 9,
        soldAverage: 9.5,
      },
      { refId: REF_ID, finish: 'reverse', trend: { [E2E_TODAY]: 14 } },
      { refId: REF_ID, tier: 'PSA_10', trend: { [E2E_TODAY]: 80 } },
      { refId: REF_ID, tier: 'PSA_9', trend: { [E2E_TODAY]: 36 } },
      { refId: REF_ID, tier: 'PSA_8', trend: { '2026-04-10': 20 } },
    ],
    sales: [{ refId: REF_ID, tier: 'PSA_10', date: '2026-08-20', price: 85 }],
  });
});

test('a card shows its price, weekly change and disclaimer', async ({
  backend,
  page,
}) => {
  await backend.openApp(await backend.createUser(), CARD_PATH);

  await expect(page.getByTestId('card-price')).toHaveText('€10.00');
  await expect(page.getByText('▲ 25.0% in 7 days')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /Price over 30 days/ }),
  ).toBeVisible();
  await expect(page.getByText(/not affiliated/)).toBeVisible();
});

test('an average is not called the last sale', async ({ backend, page }) => {
  await backend.openApp(await backend.createUser(), CARD_PATH);

  await expect(page.getByText('Sold average€9.50')).toBeVisible();
  await expect(page.getByText('Last sold')).toBeHidden();
});

test('a grade in the ladder shows its own price and sales', async ({
  backend,
  page,
}) => {
  await backend.openApp(await backend.createUser(), CARD_PATH);

  await page.getByRole('radio', { name: /PSA 10.*8× raw/ }).click();

  await expect(page.getByTestId('card-price')).toHaveText('€80.00');
  await expect(page.getByText('Last sold€85.00')).toBeVisible();
  await expect(page.getByText('Sales a week1')).toBeVisible();
});

test('a grade with no price is estimated from raw', async ({
  backend,
  page,
}) => {
  await backend.openApp(
    await backend.createUser(),
    `${CARD_PATH}?tier=BGS_8.5`,
  );

  await expect(page.getByTestId('card-price')).toHaveText('≈ €10.00');
  await expect(page.getByText('Estimated from raw')).toBeVisible();
});

test('the chosen finish stays when the language changes', async ({
  backend,
  page,
}) => {
  await backend.openApp(await backend.createUser(), CARD_PATH);

  await page.getByRole('button', { name: 'Finish: Normal' }).click();
  await page.getByRole('radio', { name: 'Reverse' }).click();
  await page.getByRole('button', { name: 'Language: English' }).click();
  await page.getByRole('radio', { name: 'German' }).click();

  await expect(page.getByRole('heading', { name: 'Quarzbock' })).toBeVisible();
  await expect(page.getByTestId('card-price')).toHaveText('€14.00');
});

test('a grading fee gives the gain at each grade', async ({
  backend,
  page,
}) => {
  await backend.openApp(await backend.createUser(), CARD_PATH);

  await page.getByLabel('Grading fee').fill('25,50');

  await expect(page.getByText('Lowest grade that pays: PSA 9')).toBeVisible();
  await expect(page.getByText(/^[+−]€/)).toHaveText([
    '+€44.50',
    '+€0.50',
    '−€15.50',
  ]);
});

test('the grading fee is remembered after a restart', async ({
  backend,
  page,
}) => {
  await backend.openApp(await backend.createUser(), CARD_PATH);
  await page.getByLabel('Grading fee').fill('25');
  await waitForStoredText(page, /feeEur\W+25/);

  await page.reload();

  await expect(page.getByLabel('Grading fee')).toHaveValue('25.00');
});

test('a copy added in the chosen grade is listed on the card', async ({
  backend,
  page,
}) => {
  await backend.openApp(await backend.createUser(), `${CARD_PATH}?tier=PSA_10`);

  await page.getByRole('button', { name: 'Add to vault' }).click();
  await expect(page).toHaveURL(/\/add/);
  await page.getByRole('button', { name: 'Add to vault' }).click();

  await expect(
    page.getByRole('heading', { name: 'In your vault' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Quartzhorn PSA 10.*€80\.00/ }),
  ).toBeVisible();
});

test('a card that was opened before stays readable when the server fails', async ({
  backend,
  page,
}) => {
  await backend.openApp(await backend.createUser(), CARD_PATH);
  await expect(page.getByTestId('card-price')).toBeVisible();

  await page.route('**/api/cards/**', route => route.fulfill({ status: 503 }));
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );

  await expect(
    page.getByText(/Last updated/).filter({ visible: true }),
  ).toBeVisible();
  await expect(page.getByTestId('card-price')).toHaveText('€10.00');
});

test('a card with no price says so and can be added', async ({
  backend,
  page,
}) => {
  await backend.openApp(await backend.createUser(), '/card/en:fw03-016');

  await expect(page.getByText('No price yet')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Add to vault' }),
  ).toBeEnabled();
});

test('a sealed product has a price and no grades', async ({
  backend,
  page,
}) => {
  await backend.openApp(await backend.createUser(), '/card/sealed:9901901');

  await expect(page.getByTestId('card-price')).toHaveText(/€\d{3}\.\d\d/);
  await expect(page.getByText('Price by grade')).toBeHidden();
});
