import Big from 'big.js';

/** An exact amount in euro cents. Always a safe integer. */
export type Cents = number;

/** Converts a decimal amount to cents, rounding half up. */
export function toCents(amount: Big.BigSource): Cents {
  return new Big(amount).times(100).round(0, Big.roundHalfUp).toNumber();
}

/** Formats cents as the API's decimal string, such as `"80.00"`. */
export function formatEuros(cents: Cents): string;
export function formatEuros(cents: Cents | null): string | null;
export function formatEuros(cents: Cents | null): string | null {
  // Exact below 2^53 / 100 cents, where the nearest double is much closer than half a cent.
  return cents === null ? null : (cents / 100).toFixed(2);
}
