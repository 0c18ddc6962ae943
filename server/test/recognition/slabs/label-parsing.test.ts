import { parseLabel } from '../../../src/recognition/slabs/label-parsing';

/** `largeText` is printed twice as tall as `texts`. */
function createLines(texts: string[], largeText?: string) {
  const lines = ['2021 POKEMON', 'EMBERFOX EX', ...texts].map(rawText => ({
    rawText,
    height: 1,
  }));
  return largeText ? [...lines, { rawText: largeText, height: 2 }] : lines;
}

test.each([
  [['GEM MT', '10'], 10],
  [['GEN MT'], 10],
  [['MINT'], 9],
  [['NINT'], 9],
  [['NN-MT'], 8],
  [['NM-MT', '3'], 8],
  [['NM-MT', '8.5'], 8.5],
  [['NM-MT+'], 8.5],
  [['NM'], 7],
  [['EX-MT'], 6],
  [['EX'], 5],
  [['VG-EX'], 4],
  [['FR'], 1.5],
  [['2'], 2],
])('a PSA label with the lines %j is grade %d', (texts, grade) => {
  expect(parseLabel(createLines(['#4', '12345678', ...texts]), true)).toEqual({
    grader: 'PSA',
    grade,
  });
});

test('a PSA logo that reads as PCA is still PSA', () => {
  expect(
    parseLabel(createLines(['#4', 'MINT', '12345678', 'PCA']), true)?.grader,
  ).toBe('PSA');
});

test('a BGS grade is the large number, not a subgrade', () => {
  expect(
    parseLabel(createLines(['BECKETT', 'EDGES', '10'], '8.5'), false),
  ).toEqual({ grader: 'BGS', grade: 8.5 });
});

test('a label on which only subgrades are legible gives no slab', () => {
  expect(parseLabel(createLines(['BECKETT', 'EDGES', '10']), false)).toBeNull();
});

test('a lost decimal point is restored', () => {
  expect(parseLabel(createLines(['CGC'], '95'), false)?.grade).toBe(9.5);
});

test.each([
  ['BECKETT', 9.5],
  ['CGC UNIVERSAL GRADE', 9.5],
  ['CERTIFIED GUARANTY COMPANY', 10],
])('Gem Mint on a label marked %s is %d', (mark, grade) => {
  expect(parseLabel(createLines([mark, 'GEM MINT']), false)?.grade).toBe(grade);
});

test.each(['TAG', 'ACE', 'SGC', 'PCA'])(
  'a red label of %s gives no slab',
  grader => {
    expect(
      parseLabel(createLines([grader, 'GEM MINT', '12345678'], '10'), true),
    ).toBeNull();
  },
);

test("a label with no grader's mark gives no slab", () => {
  expect(
    parseLabel(createLines(['#4', 'GEM MINT', '12345678'], '10'), false),
  ).toBeNull();
});

test('a red raw card with a Pokédex number and 10 damage gives no slab', () => {
  const lines = ['Emberfox', 'Scratch', '10', 'LV. 12 #4'].map(rawText => ({
    rawText,
    height: 1,
  }));
  expect(parseLabel(lines, true)).toBeNull();
});
