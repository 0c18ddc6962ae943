export function toCents(amountEur: string): number {
  return Math.round(Number(amountEur) * 100);
}

/** Returns the API's decimal string. */
export function toAmountEur(cents: number): string {
  return (cents / 100).toFixed(2);
}
