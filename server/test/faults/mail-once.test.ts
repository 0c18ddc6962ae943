import { once } from 'node:events';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { AlertJobService } from '../../src/alerts/alert-job.service';
import { loadMarket } from '../support/market-fixture';
import { terminateConnections } from './support/database-faults';
import {
  expireHeartbeats,
  isQueueEmpty,
  skipRetryDelays,
} from './support/jobs';
import { acquireLock } from './support/locks';
import { setUpProcessTests } from './support/processes';
import { createPriceRiseScenario } from './support/scenarios';
import { waitUntil } from './support/wait-until';

const { server, startProcess } = setUpProcessTests();

let smtpServer: SMTPServer;
/** Every complete message, whether or not it was then accepted. */
let messages: ParsedMail[];
/** Runs between the end of a message and the reply. A rejection refuses the message. */
const handleMessage = jest.fn();

async function startSmtpServer() {
  smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, _, reply) =>
      simpleParser(stream)
        .then(message => messages.push(message))
        .then(handleMessage)
        .then(() => reply(), reply),
  });
  // A killed client resets its connection.
  smtpServer.on('error', () => undefined);
  const port = Number(new URL(server.mail.smtpUrl).port);
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
}

function stopSmtpServer() {
  return new Promise<void>(resolve => smtpServer.close(resolve));
}

function finishJobs() {
  return waitUntil('every job has succeeded', async () => {
    await expireHeartbeats(server);
    await skipRetryDelays(server);
    await server.runJobs();
    return isQueueEmpty(server);
  });
}

async function queueAlertMail() {
  const { id, nextMarket } = await createPriceRiseScenario(server);
  await server.runJobs();
  await loadMarket(server, nextMarket);
  await server.app
    .get(AlertJobService)
    .checkOwnerRange({ firstOwnerId: id, lastOwnerId: id });
}

async function queueSignInMail() {
  const email = 'collector@example.com';
  await server.anonymous.post('/auth/code').send({ email }).expect(204);
}

beforeAll(() => server.mail.close());
beforeEach(() => {
  messages = [];
  handleMessage.mockReset();
  return startSmtpServer();
});
afterEach(stopSmtpServer);

describe.each([
  ['an alert mail', queueAlertMail, 'alerts'],
  ['a sign-in mail', queueSignInMail, 'sign_in_codes'],
])('%s', (_, queueMail, tableName) => {
  const blockSendRecord = () =>
    acquireLock(server, `SELECT FROM ${tableName} FOR UPDATE`);

  beforeEach(() => queueMail());

  test('that is refused after its end is sent again with the same Message-ID', async () => {
    handleMessage.mockRejectedValueOnce(new Error('Try again later'));

    await finishJobs();

    expect(messages.map(message => message.messageId)).toEqual([
      expect.stringMatching(/^<\w+@foilworth\.test>$/),
      messages[0].messageId,
    ]);
  });

  test('is not sent again if the SMTP reply is lost', async () => {
    const connection = once(smtpServer.server, 'connection');
    handleMessage.mockImplementationOnce(async () =>
      (await connection)[0].destroy(),
    );

    await finishJobs();

    expect(messages).toHaveLength(1);
  });

  test('is sent again if SMTP is lost before its end', async () => {
    const lock = await blockSendRecord();
    const firstRun = server.runJobs();
    await lock.waitForBlockedStatement();
    await stopSmtpServer();
    await startSmtpServer();
    await lock.release();
    await firstRun;

    await finishJobs();

    expect(messages).toHaveLength(1);
  });

  test('is not sent again by the worker that takes over after a lost database connection', async () => {
    const messageEnd = new Promise<() => void>(resolve =>
      handleMessage.mockImplementationOnce(() => new Promise<void>(resolve)),
    );
    const firstRun = server.runJobs();
    const acceptMessage = await messageEnd;
    await terminateConnections(server);
    await server.database.query(
      'SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs',
    );

    await finishJobs();
    acceptMessage();
    await firstRun;

    expect(messages).toHaveLength(1);
  });
});

test('no mail is sent again if the process dies as SMTP accepts it', async () => {
  await queueAlertMail();
  await queueSignInMail();
  handleMessage.mockReturnValue(new Promise(() => undefined));
  const serverProcess = await startProcess();
  await waitUntil('both mails arrive', () => messages.length === 2);

  await serverProcess.stop('SIGKILL');
  handleMessage.mockReset();
  await finishJobs();

  expect(messages).toHaveLength(2);
});
