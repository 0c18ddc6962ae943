/** The date of the dev clock, and the last day of the sample market, in every browser test. */
export const E2E_TODAY = '2026-08-22';
