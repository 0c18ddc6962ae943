// A CSV with no final line break is either cut off or saved that way, as Google Sheets does.
import { findDecimalSeparator } from '../../common/amount-parsing';

const MAX_LINE_LENGTH = 1000;
const MIN_DECIMAL_COUNT = 2;
/** More decimals than a rate has are the noise of floating point. */
const MAX_DECIMAL_COUNT = 4;

/** The last cell of a file that has no final line break. */
export interface LastCell {
  text: string;
  /** True for an amount or a rate. */
  isFigure: boolean;
  /** The same column in the rows above. */
  otherTexts: readonly string[];
  /** {@link getLastLine} of the file. */
  lastLine: string;
  /** {@link getLastLine} of the file's previous version, if one was loaded. */
  previousLastLine: string | null;
}

/** Returns the last line that is not blank, followed by `\n` if it ends in a line break. */
export function getLastLine(text: string): string {
  const lines = text.slice(-MAX_LINE_LENGTH).split(/[\r\n]/);
  const index = lines.findLastIndex(line => /[^\s,;|]/.test(line));
  return `${lines[index] ?? ''}${index < lines.length - 1 ? '\n' : ''}`;
}

/** A figure is complete only if it shows its decimals: `12` may be the start of `1234.50`. */
function hasAllDecimals({ text, otherTexts }: LastCell): boolean {
  const separator = findDecimalSeparator(otherTexts) ?? '.,';
  const fractionPattern = new RegExp(`[${separator}](\\d+)$`);
  const countDecimals = (figure: string): number =>
    fractionPattern.exec(figure)?.[1].length ?? 0;
  const expectedCount = Math.max(
    MIN_DECIMAL_COUNT,
    ...otherTexts.map(countDecimals),
  );
  return (
    countDecimals(text) >= Math.min(expectedCount, MAX_DECIMAL_COUNT) &&
    // Three digits may be a group of thousands, unless the other rows have as many decimals.
    (countDecimals(text) !== 3 || expectedCount === 3)
  );
}

/** Masks each word that has a digit, so that `lot-1182` and `lot-77a0` have the same shape. */
function getShape(text: string): string {
  return text.replace(/[a-z\d]+/gi, word =>
    /\d/.test(word) ? '0'.repeat(word.length) : word,
  );
}

function isStrictPrefix(text: string, longerText: string): boolean {
  return longerText.length > text.length && longerText.startsWith(text);
}

function hasCompleteShape({
  text,
  otherTexts,
  previousLastLine,
}: LastCell): boolean {
  const shape = getShape(text);
  const hasLongerForm = otherTexts.some(
    other =>
      isStrictPrefix(text, other) || isStrictPrefix(shape, getShape(other)),
  );
  const isUsualShape = otherTexts.some(other => getShape(other) === shape);
  const hasLostLineBreak = previousLastLine?.endsWith('\n') ?? false;
  return (
    !hasLongerForm ||
    otherTexts.includes(text) ||
    (isUsualShape && !hasLostLineBreak)
  );
}

function isIntegerColumn({ text, otherTexts }: LastCell): boolean {
  return (
    otherTexts.some(Boolean) &&
    [text, ...otherTexts].every(figure => /^\d*$/.test(figure))
  );
}

export function isLastCellComplete(cell: LastCell): boolean {
  const previousLine = cell.previousLastLine?.trimEnd() ?? '';
  const isClosed = /("|\d\s?\p{Sc})$/u.test(cell.lastLine);
  if (isClosed || cell.lastLine === previousLine) {
    return true;
  }
  if (isStrictPrefix(cell.lastLine, previousLine)) {
    return false;
  }
  return cell.isFigure && /\d/.test(cell.text) && !isIntegerColumn(cell)
    ? hasAllDecimals(cell)
    : hasCompleteShape(cell);
}
