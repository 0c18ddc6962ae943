// Text that already has apostrophes before such a character gains one more, so escaping is reversible.
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

/** Prefixes the apostrophe that makes a spreadsheet show `text` and not evaluate it. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text)
    ? text.slice(1)
    : text;
}
