import { RevisionCache } from '../../src/revisions/revision-cache';
import { SearchIndexService } from '../../src/search/search-index.service';
import { loadMarket } from '../support/market-fixture';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

async function searchRefIds(q) {
  const { api } = await server.createUser();
  const { body } = await api.get('/search').query({ q }).expect(200);
  return body.items.map(item => item.refId);
}

test('a card is found as soon as its load has ended', async () => {
  expect(await searchRefIds('newcomer')).toEqual([]);

  await loadMarket(server, {
    cards: [{ refId: 'en:new-1', name: 'Newcomer' }],
  });

  expect(await searchRefIds('newcomer')).toEqual(['en:new-1']);
});

test('a refresh orders results by the newest prices', async () => {
  await loadMarket(server, {
    cards: [
      { refId: 'en:ord-1', name: 'Rival' },
      { refId: 'en:ord-2', name: 'Rival' },
    ],
    prices: [{ refId: 'en:ord-1', trend: { '2026-08-21': 10 } }],
  });
  expect(await searchRefIds('rival')).toEqual(['en:ord-1', 'en:ord-2']);

  await loadMarket(server, {
    prices: [{ refId: 'en:ord-2', trend: { '2026-08-22': 20 } }],
  });
  await server.app.get(SearchIndexService).refreshIndex();

  expect(await searchRefIds('rival')).toEqual(['en:ord-2', 'en:ord-1']);
});

test('a Japanese card is found by the western name of its Pokémon, after western cards', async () => {
  const formatCard = (id, name, dexId?) =>
    JSON.stringify({
      id,
      name,
      dexId,
      localId: id.split('-')[1],
      set: { id: 'dex', name: 'Dex' },
    });
  await loadMarket(server, {
    files: {
      'catalog/cards.en.jsonl': formatCard('dex-1', 'Emberfox', [6]),
      'catalog/cards.ja.jsonl': [
        formatCard('dex-2', 'ホムラ', [6]),
        formatCard('dex-3', 'ホムラex'),
      ].join('\n'),
    },
  });

  expect(await searchRefIds('emberfox')).toEqual([
    'en:dex-1',
    'ja:dex-2',
    'ja:dex-3',
  ]);
});

test('a failed build is retried for the same revision', async () => {
  const cache = new RevisionCache(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('Connection lost'))
      .mockResolvedValue('index'),
  );
  await expect(cache.getValue(1)).rejects.toThrow('Connection lost');

  expect(await cache.getValue(1)).toBe('index');
});
