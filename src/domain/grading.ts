import { FIELD_RULES } from '../types/fieldRules.generated';
import type { Grader, Grading } from '../types/vault';

export const CONDITIONS = FIELD_RULES.AddItemDto.condition.enum;
export const GRADERS = FIELD_RULES.AddItemDto.grader.enum;
/** The grades that each grader gives, highest first. */
export const GRADES_BY_GRADER: Record<Grader, readonly number[]> =
  FIELD_RULES.AddItemDto.grade['x-gradesByGrader'];

/** Returns the price tier of a card, such as `raw_NM` or `PSA_10`. */
export function getTier({ condition, grader, grade }: Grading): string {
  return grader ? `${grader}_${grade}` : `raw_${condition ?? 'NM'}`;
}

/** The inverse of `getTier`. Any other text gives an ungraded Near Mint card. */
export function parseTier(tier: string): Required<Grading> {
  const [prefix, suffix] = tier.split('_');
  const grader = GRADERS.find(name => name === prefix);
  if (grader && GRADES_BY_GRADER[grader].includes(Number(suffix))) {
    return { condition: null, grader, grade: Number(suffix) };
  }
  const condition = CONDITIONS.find(name => name === suffix) ?? 'NM';
  return { condition, grader: null, grade: null };
}

/** Keeps the grade, or lowers it to the nearest that `grader` gives. Null means ungraded. */
export function changeGrader(
  { condition, grade }: Grading,
  grader: Grader | null,
): Required<Grading> {
  if (!grader) {
    return { condition: condition ?? 'NM', grader, grade: null };
  }
  const grades = GRADES_BY_GRADER[grader];
  const maximumGrade = grade ?? grades[0];
  return {
    condition: null,
    grader,
    grade: Math.max(...grades.filter(candidate => candidate <= maximumGrade)),
  };
}
