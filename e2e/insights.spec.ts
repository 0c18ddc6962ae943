import type { Page } from '@playwright/test';
import type { Backend } from './support/Backend';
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

/** Owns a raw card that rose from €20 to €25 twelve days ago, and a PSA 10 worth €75. */
async function createCollector(backend: Backend) {
  const user = await backend.createUser('pro');
  const rawCard = await loadCard(backend, 'Mossback', {
    raw_NM: { '2026-07-20': 20, '2026-08-10': 25, [E2E_TODAY]: 25 },
  });
  const gradedCard = await loadCard(backend, 'Emberfox', {
    PSA_10: createFlatTrend(75),
  });
  await addItem(user, rawCard, { acquiredAt: '2026-07-01' });
  await addItem(user, gradedCard, { grader: 'PSA', grade: 10 });
  return { user, rawCard, gradedCard };
}

function getBar(page: Page, label: string) {
  return page.getByRole('group').filter({ hasText: label });
}

test('a free user sees Insights after subscribing', async ({
  page,
  backend,
}) => {
  const { user } = await createOwner(backend);
  await backend.openApp(user, '/insights');
  await expect(page.getByText('Insights come with Pro')).toBeVisible();

  await getButton(page, 'Subscribe to Pro').click();

  await expect(getTotal(page)).toContainText('€10.00');
});

test('the value is broken down by type, set and grade', async ({
  page,
  backend,
}) => {
  const { user } = await createCollector(backend);

  await backend.openApp(user, '/insights');

  await expect(getBar(page, 'Singles')).toContainText('€100.00100.0%');
  await expect(getBar(page, 'Mossback Set')).toContainText('€25.0025.0%');
  await expect(getBar(page, 'PSA 10')).toContainText('€75.0075.0%');
});

test('the 30-day movers include a move that is older than a week', async ({
  page,
  backend,
}) => {
  const { user, rawCard } = await createCollector(backend);
  await backend.openApp(user, '/insights');

  await page.getByRole('radio', { name: '30 days' }).click();

  await expect(getItemRow(page, rawCard)).toContainText('+€5.00');
});

test('liquidity without sales data is unknown', async ({ page, backend }) => {
  const { user } = await createCollector(backend);

  await backend.openApp(user, '/insights');

  await expect(page.getByText('Not known yet')).toBeVisible();
});

test('liquidity states its score and the share that has sales data', async ({
  page,
  backend,
}) => {
  const { user, gradedCard } = await createCollector(backend);
  await backend.loadMarket({
    prices: [
      {
        refId: gradedCard.refId,
        tier: 'PSA_10',
        trend: { [E2E_TODAY]: 75 },
        salesCount: 2,
      },
    ],
  });

  await backend.openApp(user, '/insights');

  await expect(page.getByText('20 of 100')).toBeVisible();
  await expect(page.getByText('Value with sales data75.0%')).toBeVisible();
});
