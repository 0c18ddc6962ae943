import { BLANK, type TextLine } from './text-line';

/** A term with this share of wrong characters no longer matches at all. */
const MAX_ERROR_SHARE = 0.42;
/** The cost of beginning or ending a term in the middle of a longer number or text. */
const BOUNDARY_COST = 0.7;
// Collector numbers and set sizes are below 300. Beside any other number, a digit is a misread symbol.
const SHORT_LEADING_NUMBER = /^\d{1,2}(?!\d)|^\d+$/;
const SHORT_TRAILING_NUMBER = /(?<!\d)[0-2]?\d$|^\d+$/;
const SHORT_WORD = /^[a-z]{1,4}$/;
/** A name, move or set code begins its line, except for symbols that were read as characters. */
const MAX_PREFIX_LENGTH = 2;

function isDigit(symbol: string): boolean {
  return symbol >= '0' && symbol <= '9';
}

/** For each frame, the cost of beginning a number there: nonzero right after another digit. */
function getNumberStartCosts(frameSymbols: string[]): number[] {
  let previousSymbol = BLANK;
  return frameSymbols.map(symbol => {
    const cost = isDigit(previousSymbol) ? BOUNDARY_COST : 0;
    previousSymbol = symbol === BLANK ? previousSymbol : symbol;
    return cost;
  });
}

/** For each frame, the cost of beginning a word there: nonzero after the start of the line. */
function getWordStartCosts(frameSymbols: string[]): number[] {
  let characterCount = 0;
  return frameSymbols.map((symbol, frame) => {
    const cost = characterCount > MAX_PREFIX_LENGTH ? BOUNDARY_COST : 0;
    if (symbol !== BLANK && symbol !== frameSymbols[frame - 1]) {
      characterCount++;
    }
    return cost;
  });
}

/** Keeps "4/102" from matching "14/102" exactly, and the set code "par" from matching "leopard". */
function getStartCosts(frameSymbols: string[], term: string): number[] {
  if (SHORT_LEADING_NUMBER.test(term)) {
    return getNumberStartCosts(frameSymbols);
  }
  return SHORT_WORD.test(term) ? getWordStartCosts(frameSymbols) : [];
}

/**
 * Counts the errors in the best occurrence of `term` anywhere in `line` (Viterbi alignment).
 * Unlike an edit distance, a character that was the model's second choice is a partial error.
 */
function countErrors(line: TextLine, term: string): number {
  const { frameSymbols, costsBySymbol } = line;
  const frameCount = frameSymbols.length;
  const blankCosts = costsBySymbol.get(BLANK);
  const startCosts = getStartCosts(frameSymbols, term);
  const endCosts = SHORT_TRAILING_NUMBER.test(term)
    ? getNumberStartCosts(frameSymbols.toReversed()).reverse()
    : [];

  // entryCosts[frame] is the cheapest way to read the preceding characters before that frame.
  const entryCosts = frameSymbols.map((_, frame) => startCosts[frame] ?? 0);
  let errorCount = Infinity;
  for (let index = 0; index < term.length; index++) {
    const costs = costsBySymbol.get(term[index]);
    // A doubled character needs a blank frame in between.
    const isDoubled = term[index + 1] === term[index];
    let onCharacter = Infinity;
    let onBlank = Infinity;
    errorCount = Infinity;
    for (let frame = 0; frame < frameCount; frame++) {
      const entryCost = entryCosts[frame];
      const exitCost = Math.min(onCharacter, onBlank);
      entryCosts[frame] = isDoubled ? onBlank : exitCost;
      onBlank = exitCost + (blankCosts?.[frame] ?? 1);
      onCharacter = Math.min(onCharacter, entryCost) + (costs?.[frame] ?? 1);
      errorCount = Math.min(errorCount, onCharacter + (endCosts[frame] ?? 0));
    }
  }
  return errorCount;
}

/** Scores from 0 (absent) to 1 (exact) how well a normalized `term` occurs in `line`. */
export function matchTerm(line: TextLine, term: string): number {
  const maxErrorCount = term.length * MAX_ERROR_SHARE;
  let absentCount = 0;
  for (const symbol of term) {
    absentCount += line.costsBySymbol.has(symbol) ? 0 : 1;
  }
  if (absentCount >= maxErrorCount) {
    return 0;
  }
  return Math.max(0, 1 - countErrors(line, term) / maxErrorCount) ** 2;
}
