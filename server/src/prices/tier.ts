export const CONDITIONS = ['NM', 'LP', 'MP', 'HP', 'DMG'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const GRADERS = ['PSA', 'BGS', 'CGC'] as const;
export type Grader = (typeof GRADERS)[number];

export type Tier = `raw_${Condition}` | `${Grader}_${number}` | 'sealed';

const HALF_POINT_GRADES = Array.from(
  { length: 19 },
  (_, index) => 10 - index / 2,
);

/** The grades that each grader gives, highest first. PSA has no 9.5. */
export const GRADES_BY_GRADER: Record<Grader, readonly number[]> = {
  PSA: HALF_POINT_GRADES.filter(grade => grade !== 9.5),
  BGS: HALF_POINT_GRADES,
  CGC: HALF_POINT_GRADES,
};

/** Every tier of a card: conditions from best to worst, then each grader's grades. */
export const CARD_TIERS: readonly Tier[] = [
  ...CONDITIONS.map((condition): Tier => `raw_${condition}`),
  ...GRADERS.flatMap(grader =>
    GRADES_BY_GRADER[grader].map((grade): Tier => `${grader}_${grade}`),
  ),
];

const TIERS = new Set<string>([...CARD_TIERS, 'sealed']);

export function isTier(text: string): text is Tier {
  return TIERS.has(text);
}

export function isGradedTier(tier: Tier): boolean {
  return tier !== 'sealed' && !tier.startsWith('raw_');
}

/** Returns the tiers that can value an item of `tier`, in order of preference. */
export function getFallbackTiers(tier: Tier): Tier[] {
  return tier === 'sealed' || tier === 'raw_NM' ? [tier] : [tier, 'raw_NM'];
}

const POOLED_PREFIX = 'ANY_';

const POOLED_TIERS = new Map(
  CARD_TIERS.filter(isGradedTier).map(tier => [
    tier,
    `${POOLED_PREFIX}${tier.split('_')[1]}`,
  ]),
);

/** Returns the tiers of a file that fill `tier`: itself and, for a grade, `ANY_<grade>`. */
export function getFileTiers(tier: Tier): string[] {
  const pooledTier = POOLED_TIERS.get(tier);
  return pooledTier ? [tier, pooledTier] : [tier];
}

export function isPooledTier(fileTier: string): boolean {
  return fileTier.startsWith(POOLED_PREFIX);
}
