import { isWriteFound, queryItems } from '../../src/domain/vaultListQuery';

function createItem(id, fields = {}, entry = {}) {
  return {
    id,
    refType: 'card',
    state: 'owned',
    grader: null,
    isEstimated: false,
    valueEur: '1.00',
    proceedsEur: null,
    profitEur: '0.00',
    createdAt: '2026-08-01T10:00:00.000Z',
    entry: { name: id, setId: 'tst', language: 'en', ...entry },
    ...fields,
  };
}

function listIds(items, query) {
  return queryItems(items, query).map(item => item.id);
}

describe('sorting', () => {
  const items = [
    createItem('unpriced', {
      valueEur: null,
      profitEur: null,
      createdAt: '2026-08-02T10:00:00.000Z',
    }),
    createItem('nine', {
      valueEur: '9.00',
      profitEur: '4.00',
      createdAt: '2026-08-03T10:00:00.000Z',
    }),
    createItem('ten', { valueEur: '10.00', profitEur: '-5.00' }),
  ];

  test.each([
    ['value', 'desc', ['ten', 'nine', 'unpriced']],
    ['value', 'asc', ['nine', 'ten', 'unpriced']],
    ['change', 'desc', ['nine', 'ten', 'unpriced']],
    ['change', 'asc', ['ten', 'nine', 'unpriced']],
    ['added', 'desc', ['nine', 'unpriced', 'ten']],
    ['added', 'asc', ['ten', 'unpriced', 'nine']],
  ])('by %s, %s', (sort, order, expectedIds) => {
    expect(listIds(items, { sort, order })).toEqual(expectedIds);
  });

  test('sold items sort by their proceeds', () => {
    const soldItems = ['3.00', '20.00'].map(proceedsEur =>
      createItem(proceedsEur, { state: 'sold', valueEur: null, proceedsEur }),
    );

    expect(listIds(soldItems, { sold: true })).toEqual(['20.00', '3.00']);
  });
});

describe('filtering', () => {
  const items = [
    createItem('graded', { grader: 'PSA' }),
    createItem('sealed', {
      refType: 'sealed',
      state: 'opened',
      valueEur: null,
      isEstimated: true,
    }),
    createItem('estimated', { isEstimated: true }),
    createItem('unpriced', { valueEur: null }),
    createItem('sold', { state: 'sold', grader: 'PSA', valueEur: null }),
    createItem('japanese', {}, { language: 'ja' }),
  ];

  test.each(['graded', 'sealed', 'estimated', 'unpriced', 'sold'])(
    'by the flag %s',
    flag => {
      expect(listIds(items, { [flag]: true })).toEqual([flag]);
    },
  );

  test('a Japanese set differs from the western set with its id', () => {
    expect(listIds(items, { setId: 'ja:tst' })).toEqual(['japanese']);
    expect(listIds(items, { setId: 'tst' })).not.toContain('japanese');
  });
});

describe('searching', () => {
  const items = [
    ...[
      'Flabébé',
      'Farfetch’d',
      'Nidoran♀',
      'Nœunœuf',
      'Großmaul',
      'ピカチュウ',
    ].map(name => createItem(name)),
    createItem(
      'Emberfox',
      { grader: 'BGS', grade: 9.5, note: 'Red binder' },
      { setName: 'Tidal Rift', setCode: 'TDR', printedNumber: '4/102' },
    ),
  ];

  test.each([
    ['flabebe', 'Flabébé'],
    ["farfetch'd", 'Farfetch’d'],
    ['nidoran f', 'Nidoran♀'],
    ['noeunoeuf', 'Nœunœuf'],
    ['gross', 'Großmaul'],
    ['ピカ', 'ピカチュウ'],
    ['rift ember', 'Emberfox'],
    ['tdr 4/102', 'Emberfox'],
    ['bgs 9.5', 'Emberfox'],
    ['binder', 'Emberfox'],
  ])('"%s" finds %s', (q, expectedId) => {
    expect(listIds(items, { q })).toEqual([expectedId]);
  });

  test.each([
    ['ember', true],
    ['jungle', false],
  ])('"%s" finds an unsent addition of Emberfox: %s', (text, expected) => {
    const write = {
      type: 'add',
      items: [{ entry: { name: 'Emberfox' }, fields: {} }],
    };

    expect(isWriteFound(write, text)).toBe(expected);
  });

  test('every word must match', () => {
    expect(listIds(items, { q: 'emberfox jungle' })).toEqual([]);
  });
});
