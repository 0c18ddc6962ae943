import { InputError, quoteValue } from './input-error';

export type DecimalSeparator = '.' | ',';

const AMOUNT_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d+))?$/,
};
const CURRENCY_SYMBOL = /^\p{Sc}\s*|\s?\p{Sc}$/u;

function readDecimal(
  text: string,
  decimalSeparator: DecimalSeparator,
): string | undefined {
  const match = text && AMOUNT_PATTERNS[decimalSeparator].exec(text);
  if (!match) {
    return undefined;
  }
  const [, integerPart, fraction] = match;
  const integerDigits = integerPart.replace(/\D/g, '') || '0';
  return fraction ? `${integerDigits}.${fraction}` : integerDigits;
}

/**
 * Converts a non-negative amount such as `$1,234.56` or `1.234,56` to a plain decimal string.
 * `decimalSeparator` is used only where `text` has two readings, as `1.234` has.
 */
export function parseAmount(
  text: string,
  decimalSeparator?: DecimalSeparator,
): string {
  const numberText = text.trim().replace(CURRENCY_SYMBOL, '');
  const pointReading = readDecimal(numberText, '.');
  const commaReading = readDecimal(numberText, ',');
  if (pointReading && commaReading && pointReading !== commaReading) {
    if (!decimalSeparator) {
      throw new InputError(
        `${quoteValue(text)} is ambiguous: ${pointReading} or ${commaReading}. Write it with two decimals.`,
      );
    }
    return decimalSeparator === '.' ? pointReading : commaReading;
  }
  const amount = pointReading ?? commaReading;
  if (!amount) {
    throw new InputError(`${quoteValue(text)} is not an amount of 0 or more.`);
  }
  return amount;
}

/** Returns the decimal separator that all unambiguous amounts among `texts` use, if any. */
export function findDecimalSeparator(
  texts: readonly string[],
): DecimalSeparator | undefined {
  const hasPoint = texts.some(text => /\.(\d{1,2}|\d{4,})\D*$/.test(text));
  const hasComma = texts.some(text => /,(\d{1,2}|\d{4,})\D*$/.test(text));
  if (hasPoint === hasComma) {
    return undefined;
  }
  return hasPoint ? '.' : ',';
}
