import { startMailCatcher } from '../../../dev/server/mail-catcher';
import { createAlertScenario } from '../support/alert-fixture';
import { setUpTestServer } from '../support/test-server';
import { skipRetryDelays } from './support/jobs';
import { listMail } from './support/scenarios';

const NEXT_DAY_TIME = '2026-08-23T10:00:00Z';

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

/** Runs `operation` and its jobs while the SMTP port is closed. */
async function runWithoutSmtp(operation: () => PromiseLike<unknown>) {
  const port = Number(new URL(server.mail.smtpUrl).port);
  await server.mail.close();
  try {
    await operation();
    await server.runJobs();
  } finally {
    Object.assign(server.mail, await startMailCatcher({ port }));
  }
}

async function retryJobs() {
  await skipRetryDelays(server);
  await server.runJobs();
}

function requestCode(email: string) {
  return server.anonymous.post('/auth/code').send({ email }).expect(204);
}

test('a code that is delayed beyond its lifetime works when it arrives', async () => {
  const email = 'delayed@example.com';
  await runWithoutSmtp(() => requestCode(email));
  await server.setTime('2026-08-22T10:20:00Z');

  await retryJobs();

  const [code] = listMail(server, email)[0].text.match(/\d{6}/)!;
  const { status } = await server.anonymous
    .post('/auth/login')
    .send({ email, code });
  expect(status).toBe(200);
});

test('of two codes requested during an outage, one is sent', async () => {
  const email = 'repeated@example.com';
  await runWithoutSmtp(async () => {
    await requestCode(email);
    await requestCode(email);
  });

  await retryJobs();

  expect(listMail(server, email)).toHaveLength(1);
});

test('an alert reaches the inbox during an outage', async () => {
  const scenario = await createAlertScenario(server);

  await runWithoutSmtp(() => scenario.loadPrice(NEXT_DAY_TIME, 150));

  expect(await scenario.listAlerts()).toHaveLength(1);
});

test("an alert's mail is sent once after an outage", async () => {
  const scenario = await createAlertScenario(server);
  await runWithoutSmtp(() => scenario.loadPrice(NEXT_DAY_TIME, 150));

  await retryJobs();
  await retryJobs();

  expect(scenario.listMail()).toHaveLength(1);
});
