import { renderSamplePhoto } from '../../../dev/sample-market/photo/sample-photo';
import { RecognitionService } from '../../src/recognition/recognition.service';
import { uploadCsv } from '../imports/import-fixture';
import { indexSampleCatalog } from '../recognition/support/sample-catalog';
import { createCard, createVault } from '../support/vault-fixture';
import { expireHeartbeats, waitForEmptyQueue } from './support/jobs';
import { acquireLock, acquireProfileLock } from './support/locks';
import { setUpProcessTests } from './support/processes';
import { NO_RESPONSE, sendRequest } from './support/scenarios';

const { server, startProcess } = setUpProcessTests();

test('an import that is killed after inserting its items adds them once on a retry', async () => {
  const refId = await createCard(server);
  const vault = await createVault(server);
  const { body: preview } = await uploadCsv(
    vault,
    `card_id,quantity\n${refId},1\n${refId},2\n`,
  ).expect(201);
  const confirmPath = `/imports/${preview.id}/confirm`;
  const serverProcess = await startProcess();
  const api = await serverProcess.createClient(vault.id);
  // A confirmation updates its import_jobs row last.
  const lock = await acquireLock(
    server,
    'SELECT 1 FROM import_jobs FOR UPDATE',
  );
  const firstStatus = sendRequest(api.post(confirmPath).send({}));
  await lock.waitForBlockedStatement();

  await serverProcess.stop('SIGKILL');
  await lock.release();
  await vault.api.post(confirmPath).send({}).expect(200);

  expect(await firstStatus).toBe(NO_RESPONSE);
  expect(await vault.listItems()).toHaveLength(2);
});

test('the next server finishes an accepted scan whose job was killed', async () => {
  await indexSampleCatalog(server, ['fw01-003']);
  const user = await server.createUser();
  jest
    .spyOn(server.app.get(RecognitionService), 'hasIdleCapacity')
    .mockReturnValueOnce(false);
  const { body: queuedScan } = await user.api
    .post('/scans')
    .attach('image', await renderSamplePhoto('en:fw01-003'), 'frame.jpg')
    .expect(202);
  const lock = await acquireProfileLock(server, user.id);
  const firstProcess = await startProcess();
  await lock.waitForBlockedStatement();

  await firstProcess.stop('SIGKILL');
  await lock.release();
  await expireHeartbeats(server);
  await startProcess();
  await waitForEmptyQueue(server);

  const { body: scan } = await user.api
    .get(`/scans/${queuedScan.id}`)
    .expect(200);
  expect(scan).toMatchObject({ status: 'matched', remainingScans: 19 });
  expect(scan.candidates[0].refId).toBe('en:fw01-003');
});
