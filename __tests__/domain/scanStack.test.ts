import {
  groupDuplicates,
  listAlternatives,
  summarizeStack,
  toNewItem,
} from '../../src/domain/scanStack';
import { createCard, createEntry } from '../support/scanFixtures';

function createEntries(...cardFields: Parameters<typeof createCard>[0][]) {
  return cardFields.map(fields => createEntry(createCard(fields)));
}

describe('groupDuplicates', () => {
  test('counts copies that were not scanned in a row', () => {
    const groups = groupDuplicates(
      createEntries({}, { refId: 'en:tst-2' }, {}),
    );

    expect(groups.map(group => group.entries.length)).toEqual([2, 1]);
  });

  test.each([{ refId: 'de:tst-1' }, { finish: 'reverse' }, { tier: 'PSA_10' }])(
    'keeps a copy with %j apart',
    fields => {
      expect(groupDuplicates(createEntries({}, fields))).toHaveLength(2);
    },
  );
});

describe('summarizeStack', () => {
  test('sums to the cent', () => {
    const entries = createEntries({ valueEur: '0.36' }, { valueEur: '1.86' });

    expect(summarizeStack(entries).total).toEqual({
      valueEur: '2.22',
      estimateReason: null,
    });
  });

  test('gives no total for cards with no price', () => {
    expect(summarizeStack(createEntries({ valueEur: null }))).toEqual({
      cardCount: 1,
      unpricedCount: 1,
      total: null,
    });
  });

  test('leaves out the candidates of an unsure scan', () => {
    expect(summarizeStack([createEntry(null, [createCard()])])).toMatchObject({
      cardCount: 0,
      total: null,
    });
  });

  test('is an estimate if one price is', () => {
    const entries = createEntries({}, { estimateReason: 'estimated_from_raw' });

    expect(summarizeStack(entries).total?.estimateReason).toBe(
      'estimated_from_raw',
    );
  });
});

test('a slab becomes a graded vault item', () => {
  const [group] = groupDuplicates(createEntries({ tier: 'BGS_9.5' }));

  expect(toNewItem(group, '2026-08-22').fields).toMatchObject({
    grader: 'BGS',
    grade: 9.5,
    condition: null,
  });
});

test("alternatives leave out the other languages of the entry's card", () => {
  const reprint = createCard({ refId: 'en:tst-2' });
  const entry = createEntry(createCard(), [
    createCard(),
    createCard({ refId: 'de:tst-1' }),
    reprint,
  ]);

  expect(listAlternatives(entry)).toEqual([reprint]);
});
