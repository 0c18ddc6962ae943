import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { Backend, TestUser } from './Backend';
import { E2E_TODAY } from './constants';

export interface TestCard {
  refId: string;
  name: string;
  setName: string;
}

/** Loads a card in a set of its own, so that tests on one server do not share prices. */
export async function loadCard(
  backend: Backend,
  name: string,
  trendsByTier: Record<string, Record<string, number>>,
): Promise<TestCard> {
  const setId = `v${randomUUID().slice(0, 8)}`;
  const refId = `en:${setId}-1`;
  const setName = `${name} Set`;
  await backend.loadMarket({
    sets: [{ id: setId, name: setName }],
    cards: [{ refId, name }],
    prices: Object.entries(trendsByTier).map(([tier, trend]) => ({
      refId,
      tier,
      trend,
    })),
  });
  return { refId, name, setName };
}

/** Returns a price that has been `price` from 1 August until today. */
export function createFlatTrend(price: number) {
  return { '2026-08-01': price, [E2E_TODAY]: price };
}

export function addItem(user: TestUser, card: TestCard, fields: object = {}) {
  return user.sendRequest('POST', '/vault/items', {
    refType: 'card',
    refId: card.refId,
    quantity: 1,
    acquiredAt: '2026-08-01',
    ...fields,
  });
}

/** Creates a free user who owns one item of a card that is worth €10. */
export async function createOwner(backend: Backend, fields: object = {}) {
  const card = await loadCard(backend, 'Quillback', {
    raw_NM: createFlatTrend(10),
  });
  const user = await backend.createUser();
  const item = await addItem(user, card, fields);
  return { user, card, item };
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getItemRow(page: Page, card: Pick<TestCard, 'name'>) {
  return page.getByRole('button', { name: card.name });
}

/** Returns the large amount on the current screen, with its captions. */
export function getTotal(page: Page) {
  return page.getByTestId('total-value').and(page.getByRole('group')).last();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function chooseOption(page: Page, field: string, option: string) {
  await page.getByRole('button', { name: new RegExp(`^${field}`) }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function pickDate(page: Page, field: string, date: string) {
  await page.getByRole('button', { name: field }).click();
  await page.getByRole('textbox', { name: field }).fill(date);
  await getButton(page, 'Done').click();
}
