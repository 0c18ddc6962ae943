import {
  findLowestProfitableTier,
  listGradingOutcomes,
} from '../../src/domain/gradingOutcomes';
import type { PriceQuote } from '../../src/types/prices';

const GRADED_PRICES = [
  { tier: 'PSA_10', valueEur: '80.00' },
  { tier: 'PSA_9', valueEur: '30.30' },
  { tier: 'PSA_8', valueEur: '12.00' },
] as PriceQuote[];

test('the gain is the graded price less the raw price and the fee', () => {
  const outcomes = listGradingOutcomes(GRADED_PRICES, '10.10', '20.20');

  expect(outcomes.map(outcome => outcome.gainEur)).toEqual([
    '49.70',
    '0.00',
    '-18.30',
  ]);
});

test.each([
  ['20.19', 'PSA_9'],
  ['20.20', 'PSA_10'],
  ['69.90', undefined],
])(
  'at a fee of %s the lowest profitable tier is %s',
  (feeEur, expectedTier) => {
    const outcomes = listGradingOutcomes(GRADED_PRICES, '10.10', feeEur);

    expect(findLowestProfitableTier(outcomes)).toBe(expectedTier);
  },
);
