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
