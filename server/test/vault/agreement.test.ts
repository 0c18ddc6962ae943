import { toCents } from '../../src/common/money';
import { ValuationService } from '../../src/valuation/valuation.service';
import { setUpTestServer } from '../support/test-server';
import {
  createCard,
  createSealedProduct,
  createVault,
  getTotals,
} from '../support/vault-fixture';

const server = setUpTestServer();

function sumValues(rows: { valueEur: string | null }[]) {
  return rows.reduce((sum, row) => sum + toCents(row.valueEur ?? 0), 0);
}

test('Home, Vault, Insights, Profile and the export agree to the cent', async () => {
  const vault = await createVault(server, { plan: 'pro' });
  const refId = await createCard(server, {
    raw_NM: { 0: 0.07 },
    PSA_10: { 0: 3630.45 },
  });
  await vault.sellItem((await vault.addItem(refId, { quantity: 334 })).id);
  await vault.addItem(refId, { grader: 'PSA', grade: 10 });
  await vault.deleteItem((await vault.addItem(refId)).id);
  await vault.addItem(await createCard(server));
  const productRefId = await createSealedProduct(server, { 0: 99.99 });
  await vault.openItem((await vault.addItem(productRefId, { quantity: 2 })).id);
  const expectedCents = 333 * 7 + 363_045 + 9999;
  const valuation = server.app.get(ValuationService);
  const owner = { id: vault.id, timezone: 'Europe/Berlin' };

  const insights = await vault.getInsights();
  const exportedItems = await valuation.listOwnedItems(owner);

  expect(toCents((await vault.getSummary()).totalEur)).toBe(expectedCents);
  expect(toCents((await getTotals(vault)).at(-1))).toBe(expectedCents);
  expect(sumValues(await vault.listItems())).toBe(expectedCents);
  expect(sumValues(insights.bySet)).toBe(expectedCents);
  expect(sumValues(insights.byGrade)).toBe(expectedCents);
  expect(await valuation.getTotalCents(owner)).toBe(expectedCents);
  expect(
    exportedItems.reduce((sum, { value }) => sum + (value.valueCents ?? 0), 0),
  ).toBe(expectedCents);
});
