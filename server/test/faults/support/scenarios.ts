import type supertest from 'supertest';
import { addCalendarDays, getLocalDate } from '../../../src/common/calendar';
import { createAlertScenario } from '../../support/alert-fixture';
import { loadMarket } from '../../support/market-fixture';
import type { TestServer } from '../../support/test-server';
import { createCard } from '../../support/vault-fixture';

export const NO_RESPONSE = 'no response';

/** Sends `request` now. Supertest would otherwise send it only when it is awaited. */
export function sendRequest(request: supertest.Test) {
  return request.then(
    response => response.status,
    () => NO_RESPONSE,
  );
}

export function listMail({ mail }: TestServer, address: string) {
  return mail.messages.filter(message => message.to === address);
}

/** Creates a rule on a vault item that cost €100 yesterday, and a market in which it costs €150 today. */
export async function createPriceRiseScenario(server: TestServer) {
  const today = getLocalDate(server.clock.now(), 'UTC');
  const refId = await createCard(server);
  await loadMarket(server, {
    prices: [{ refId, trend: { [addCalendarDays(today, -1)]: 100 } }],
  });
  return {
    ...(await createAlertScenario(server, { refId, item: {} })),
    nextMarket: { prices: [{ refId, trend: { [today]: 150 } }] },
  };
}
