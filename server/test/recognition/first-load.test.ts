import { renderSamplePhoto } from '../../../dev/sample-market/photo/sample-photo';
import { RecognitionService } from '../../src/recognition/recognition.service';
import { loadMarket } from '../support/market-fixture';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer({ environment: { SCAN_WORKER_COUNT: '1' } });

test('a market load makes a card with no image recognizable by its text', async () => {
  await loadMarket(server, {
    cards: [{ refId: 'en:tst-003', name: 'Solvarra' }],
    sets: [{ id: 'tst', officialCount: 20 }],
  });
  const { candidates } = await server.app
    .get(RecognitionService)
    .recognizeImage(await renderSamplePhoto('en:fw01-003'));
  expect(candidates[0].refId).toBe('en:tst-003');
});
