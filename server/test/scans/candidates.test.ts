import { TEST_TODAY } from '../support/test-server';
import {
  CARD,
  createRecognition,
  getScan,
  postScan,
  setUpScanServer,
  spyOnRecognition,
  UNPRICED_CARD,
} from './scan-fixture';

const server = setUpScanServer();

describe('POST /scans', () => {
  test('a candidate has its catalog entry and its Near Mint price', async () => {
    const { status, body } = await postScan(await server.createUser());

    expect(status).toBe(200);
    expect(body).toMatchObject({
      status: 'matched',
      slab: null,
      candidates: [
        {
          refId: CARD,
          confidence: 0.9,
          entry: { name: 'Emberfox' },
          finish: 'normal',
          price: { valueEur: '10.00', date: TEST_TODAY },
        },
      ],
    });
  });

  test('a slab is priced at its grade, beside the raw price', async () => {
    const slab = { grader: 'PSA', grade: 10 } as const;
    spyOnRecognition(server).mockResolvedValue(createRecognition(0.9, slab));

    const { body } = await postScan(await server.createUser());

    expect(body).toMatchObject({
      slab,
      candidates: [
        {
          tier: 'PSA_10',
          price: { valueEur: '80.00' },
          rawPrice: { valueEur: '10.00' },
        },
      ],
    });
  });

  test('a slab whose grade has no price is estimated from raw', async () => {
    spyOnRecognition(server).mockResolvedValue(
      createRecognition(0.9, { grader: 'BGS', grade: 9.5 }),
    );

    const { body } = await postScan(await server.createUser());

    expect(body.candidates[0]).toMatchObject({
      tier: 'BGS_9.5',
      price: { valueEur: '10.00', estimateReason: 'estimated_from_raw' },
      rawPrice: null,
    });
  });

  test('candidates keep their order and their own prices', async () => {
    spyOnRecognition(server).mockResolvedValue({
      candidates: [
        { refId: UNPRICED_CARD, confidence: 0.5 },
        { refId: CARD, confidence: 0.4 },
      ],
      slab: null,
    });

    const { body } = await postScan(await server.createUser());

    expect(body.candidates).toMatchObject([
      { refId: UNPRICED_CARD, price: null },
      { refId: CARD, price: { valueEur: '10.00' } },
    ]);
  });
});

describe('GET /scans/:id', () => {
  test('the owner gets the same answer again', async () => {
    const user = await server.createUser();
    const { body } = await postScan(user);

    expect(await getScan(user, body.id)).toEqual(body);
  });

  test('another user gets 404', async () => {
    const { body } = await postScan(await server.createUser());
    const otherUser = await server.createUser();

    await otherUser.api.get(`/scans/${body.id}`).expect(404);
  });

  test('a malformed id gets 400', async () => {
    const user = await server.createUser();

    await user.api.get('/scans/not-an-id').expect(400);
  });
});

describe('GET /scans/card', () => {
  test.each([
    ['finish', { refId: CARD, finish: 'reverse' }, '14.00'],
    ['language', { refId: 'de:tst-1' }, '7.00'],
    ['tier', { refId: CARD, tier: 'PSA_10' }, '80.00'],
  ])('the price follows the %s', async (_name, query, expectedEur) => {
    const user = await server.createUser();

    const { body } = await user.api.get('/scans/card').query(query);

    expect(body.price.valueEur).toBe(expectedEur);
  });

  test.each([
    ['an unknown card', { refId: 'en:none-1' }, 404],
    ['a refId with no language', { refId: 'tst-1' }, 404],
    ['a sealed product', { refId: 'sealed:900' }, 404],
    ['a finish that the card lacks', { refId: CARD, finish: 'holo' }, 404],
    ['a grade that the grader lacks', { refId: CARD, tier: 'PSA_9.5' }, 400],
    ['a NUL character', { refId: 'en:\0' }, 400],
  ])('%s is refused', async (_name, query, expectedStatus) => {
    const user = await server.createUser();

    await user.api.get('/scans/card').query(query).expect(expectedStatus);
  });
});
