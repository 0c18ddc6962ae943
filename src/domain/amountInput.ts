const PLAIN_AMOUNT = /^(\d{0,7})(?:[.,](\d{0,2}))?$/;
// Grouping needs decimals after it, because "3.000" alone can mean 3 or 3000.
const GROUPED_AMOUNTS = [
  /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/,
];

/** Converts typed text such as `5,50` or `1,055.48` to the API's decimal string, or null if invalid. */
export function parseAmountInput(input: string): string | null {
  const text = input.replace(/[\s€]/g, '');
  const grouped = GROUPED_AMOUNTS.map(pattern => pattern.exec(text)).find(
    Boolean,
  );
  const match = PLAIN_AMOUNT.exec(
    grouped ? `${grouped[1].replace(/\D/g, '')}.${grouped[2]}` : text,
  );
  if (!match || !/\d/.test(text)) {
    return null;
  }
  const [, euros, cents = ''] = match;
  return `${Number(euros)}.${cents.padEnd(2, '0')}`;
}
