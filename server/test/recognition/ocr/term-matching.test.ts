import { matchTerm } from '../../../src/recognition/ocr/term-matching';
import { normalizeText } from '../../../src/recognition/ocr/text-line';
import { createTextLine, decodeFrames } from '../support/text-lines';

describe('decodeTextLine', () => {
  test('a character that spans two frames is read once', () => {
    expect(decodeFrames([{ a: 1 }, { a: 1 }, { b: 1 }]).rawText).toBe('ab');
  });

  test('a blank frame separates a doubled character', () => {
    expect(decodeFrames([{ a: 1 }, { '': 1 }, { a: 1 }]).rawText).toBe('aa');
  });
});

test('normalizeText drops case, accents and punctuation but keeps the slash', () => {
  expect(normalizeText('Évoli-EX, Größe 4/102')).toBe('evoliexgrosse4/102');
});

describe('matchTerm', () => {
  test('a term matches exactly inside a longer line', () => {
    expect(matchTerm(createTextLine('BASIC Ember Fox 70'), 'emberfox')).toBe(1);
  });

  test('an unrelated term scores 0', () => {
    expect(matchTerm(createTextLine('Emberfox'), 'tidalotter')).toBe(0);
  });

  test('one wrong character in eight halves the score', () => {
    expect(matchTerm(createTextLine('Emherfox'), 'emberfox')).toBeCloseTo(
      0.5,
      1,
    );
  });

  test("the model's second choice scores higher than a digit that it ruled out", () => {
    const line = decodeFrames([
      { 3: 0.6, 8: 0.4 },
      { '/': 1 },
      { 6: 1 },
      { 4: 1 },
    ]);
    expect(matchTerm(line, '8/64')).toBeGreaterThan(0.9);
    expect(matchTerm(line, '9/64')).toBeLessThan(0.2);
  });

  test('the letter O counts as a zero', () => {
    expect(matchTerm(createTextLine('4/1O2'), '4/102')).toBeGreaterThan(0.9);
  });

  test.each([
    ['4/102', '14/102'],
    ['4/12', '4/123'],
    ['par', 'Leopard'],
  ])('%s is no exact match inside %s', (term, text) => {
    expect(matchTerm(createTextLine(text), term)).toBeLessThan(0.5);
  });

  test.each([
    ['104/102', '0104/102'],
    ['4/102', '4/1023'],
    ['4/64', '4/640'],
    ['par', 'G PAR EN'],
  ])('%s matches exactly beside a symbol in %s', (term, text) => {
    expect(matchTerm(createTextLine(text), term)).toBe(1);
  });

  test('one wide digit does not match a doubled one', () => {
    const line = decodeFrames([
      { 2: 1 },
      { 2: 1 },
      { '/': 1 },
      { 6: 1 },
      { 4: 1 },
      { '': 1 },
    ]);
    expect(matchTerm(line, '22/64')).toBeLessThan(0.5);
  });
});
