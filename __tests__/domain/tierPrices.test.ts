import { findTierPrice } from '../../src/domain/tierPrices';

const RAW_PRICE = { tier: 'raw_NM', valueEur: '10.00', estimateReason: null };
const PSA_10_PRICE = {
  tier: 'PSA_10',
  valueEur: '80.00',
  estimateReason: null,
};
const tiers = [RAW_PRICE, PSA_10_PRICE];
const fallbacks = [
  {
    tierPrefix: 'raw_',
    fallbackTier: 'raw_NM',
    estimateReason: 'not_adjusted_for_condition',
  },
  {
    tierPrefix: 'PSA_',
    fallbackTier: 'raw_NM',
    estimateReason: 'estimated_from_raw',
  },
];

test('a tier with its own price takes no fallback', () => {
  expect(findTierPrice({ tiers, fallbacks }, 'PSA_10')).toBe(PSA_10_PRICE);
});

test.each([
  ['PSA_9', 'estimated_from_raw'],
  ['raw_LP', 'not_adjusted_for_condition'],
])('%s takes the fallback of its prefix, marked %s', (tier, estimateReason) => {
  expect(findTierPrice({ tiers, fallbacks }, tier)).toEqual({
    ...RAW_PRICE,
    estimateReason,
  });
});

test('a tier has no price if the server names no fallback for it', () => {
  expect(findTierPrice({ tiers, fallbacks }, 'BGS_9')).toBeNull();
});

test('a tier has no price if its fallback tier has none', () => {
  expect(
    findTierPrice({ tiers: [PSA_10_PRICE], fallbacks }, 'PSA_9'),
  ).toBeNull();
});

test('a response that release 1.0.0 cached gives its own prices and no estimate', () => {
  expect(findTierPrice({ tiers }, 'PSA_10')).toBe(PSA_10_PRICE);
  expect(findTierPrice({ tiers }, 'PSA_9')).toBeNull();
});
