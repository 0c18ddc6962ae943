import type { Page } from '@playwright/test';
import { PUSH_STORAGE_KEYS } from '../../dev/browser/services/browserPush';
import type { PushNotification } from '../../src/services/Push';
import type { Backend } from './Backend';
import { E2E_TODAY } from './constants';
import { loadCard, type TestCard } from './vault';

/** Creates a Pro user with a 10% rule and a 24-hour cooldown on a watched card that costs €100. */
export async function createRuleOwner(backend: Backend, priceDate = E2E_TODAY) {
  const card = await loadCard(backend, 'Emberfox', {
    raw_NM: { [priceDate]: 100 },
  });
  const user = await backend.createUser('pro');
  const watch = await user.sendRequest('POST', '/watches', {
    refId: card.refId,
  });
  await user.sendRequest('PUT', '/alert-rules', {
    targetType: 'watch',
    targetId: watch.id,
    thresholdPct: 10,
    direction: 'both',
    cooldownHours: 24,
    enabled: true,
  });
  return { user, card };
}

/** Sets the clock to `time`, and loads `price` for that date. */
export async function loadPrice(
  backend: Backend,
  { refId }: TestCard,
  time: string,
  price: number,
) {
  await backend.setTime(time);
  await backend.loadMarket({
    prices: [{ refId, trend: { [time.slice(0, 10)]: price } }],
  });
}

/** Sets a value of the local push service. Call it before opening the app. */
export async function setPushState(
  page: Page,
  name: 'permission' | 'launchPath',
  value: string,
) {
  await page.goto('/api/health');
  await page.evaluate(
    ([key, text]) => localStorage.setItem(key, text),
    [PUSH_STORAGE_KEYS[name], value],
  );
}

export function listNotifications(page: Page): Promise<PushNotification[]> {
  return page.evaluate(
    key => JSON.parse(localStorage.getItem(key) ?? '[]'),
    PUSH_STORAGE_KEYS.notifications,
  );
}

/** Restarts the app, and returns after its second collection, so that the first is complete. */
export async function restartAndCollect(page: Page) {
  const waitForCollection = () =>
    page.waitForResponse(
      response => response.url().endsWith('/alerts/due') && response.ok(),
    );
  await Promise.all([waitForCollection(), page.goto('/')]);
  await waitForCollection();
}
