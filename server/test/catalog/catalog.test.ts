import sharp from 'sharp';
import { listCardPrintings } from '../../src/catalog/catalog-entry';
import { CatalogService } from '../../src/catalog/catalog.service';
import { RevisionService } from '../../src/revisions/revision.service';
import { loadMarket, tryLoadMarket } from '../support/market-fixture';
import { setUpMarketServer } from '../support/market-queries';

const { server, getEntry } = setUpMarketServer();

const ENGLISH_CARD = { refId: 'en:tst-4', name: 'Emberfox' };

function createImage(width: number) {
  return sharp({
    create: { width, height: width * 1.4, channels: 3, background: 'red' },
  })
    .png()
    .toBuffer();
}

async function loadCardImage(imagePath: string, width = 160) {
  await loadMarket(server, {
    cards: [ENGLISH_CARD, { refId: 'ja:tst-4' }],
    files: { [imagePath]: await createImage(width) },
  });
}

describe('entries', () => {
  test('a card has its set, printed number and finishes, the default first', async () => {
    await loadMarket(server, {
      cards: [{ ...ENGLISH_CARD, finishes: ['reverse', 'holo'] }],
      sets: [
        {
          id: 'tst',
          name: 'Test Set',
          abbreviation: 'TST',
          officialCount: 102,
        },
      ],
    });

    expect(await getEntry('en:tst-4')).toMatchObject({
      name: 'Emberfox',
      setName: 'Test Set',
      setCode: 'TST',
      printedNumber: '4/102',
      finishes: ['holo', 'reverse'],
      imageUrl: null,
    });
  });

  test('a western printing that the catalog lacks derives from the English card', async () => {
    await loadMarket(server, { cards: [ENGLISH_CARD] });

    expect(await getEntry('it:tst-4')).toMatchObject({
      refId: 'it:tst-4',
      name: 'Emberfox',
      language: 'it',
    });
  });

  test.each(['ja:tst-4', 'ko:tst-4', 'en:TST-4', 'tst-4'])(
    '%s does not derive from the English card',
    async refId => {
      await loadMarket(server, { cards: [ENGLISH_CARD] });

      expect(await getEntry(refId)).toBeUndefined();
    },
  );

  test.each([
    ['en:tst-4', ['en', 'de', 'fr', 'it', 'es', 'pt']],
    ['de:tst-4', ['de']],
  ])('%s alone gives the printings %j', async (refId, expected) => {
    await loadMarket(server, { cards: [{ refId }] });

    const subset = await server.app.get(CatalogService).getSubset([refId]);

    expect(
      listCardPrintings(subset, refId).map(printing => printing.language),
    ).toEqual(expected);
  });

  test("TCGdex's build output loads like JSON Lines", async () => {
    const card = {
      id: 'tst-4',
      localId: 4,
      name: 'Glutfuchs',
      set: { id: 'tst' },
      variants: { holo: true },
    };

    await loadMarket(server, {
      files: { 'catalog/de/cards.json': JSON.stringify([card]) },
    });

    expect(await getEntry('de:tst-4')).toMatchObject({
      name: 'Glutfuchs',
      number: '4',
      finishes: ['holo'],
    });
  });
});

describe('the revision', () => {
  const getRevision = async () =>
    (await server.app.get(RevisionService).getRevisions()).catalogRevision;

  test('increases when a card changes', async () => {
    await loadMarket(server, { cards: [ENGLISH_CARD] });
    const revision = await getRevision();

    await loadMarket(server, {
      cards: [{ ...ENGLISH_CARD, name: 'Cinderfox' }],
    });

    expect(await getRevision()).toBe(revision + 1);
  });

  test('stays when only prices change', async () => {
    await loadMarket(server, { cards: [ENGLISH_CARD] });
    const revision = await getRevision();

    await loadMarket(server, {
      cards: [ENGLISH_CARD],
      guides: { '2026-08-22': [{ idProduct: 1, trend: 5 }] },
    });

    expect(await getRevision()).toBe(revision);
  });
});

describe('images', () => {
  test('are served without a token and cached permanently', async () => {
    await loadCardImage('images/en/tst-4.png');

    const response = await server.anonymous.get(
      (await getEntry('en:tst-4'))!.imageUrl!,
    );

    expect(response.headers).toMatchObject({
      'content-type': 'image/png',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  test('a large image gets a thumbnail', async () => {
    await loadCardImage('images/en/tst-4.png', 600);

    const response = await server.anonymous.get(
      (await getEntry('en:tst-4'))!.thumbnailUrl!,
    );

    expect((await sharp(response.body).metadata()).width).toBe(240);
  });

  test('a western card shows the image of another western language', async () => {
    await loadCardImage('images/fr/tst-4.png');

    expect((await getEntry('en:tst-4'))!.imageUrl).toMatch(/^\/images\//);
  });

  test('a Japanese card never shows the western image with its id', async () => {
    await loadCardImage('images/en/tst-4.png');

    expect((await getEntry('ja:tst-4'))!.imageUrl).toBeNull();
  });

  test('a truncated image is reported by name', async () => {
    const image = await createImage(160);

    const report = await tryLoadMarket(server, {
      files: { 'images/en/tst-4.png': image.subarray(0, 200) },
    });

    expect(report.files[0]).toMatchObject({
      changedRowCount: 0,
      problems: [{ location: 'images/en/tst-4.png' }],
    });
  });

  test.each(['missing.png', '..%2Fusers', '%00'])(
    '/images/%s is a client error',
    async fileName => {
      const response = await server.anonymous.get(`/images/${fileName}`);

      expect(response.clientError).toBe(true);
    },
  );
});
