import {
  type Condition,
  type Grader,
  GRADES_BY_GRADER,
} from '../../prices/tier';
import { SkippedRowError } from '../skip-reasons';
import type { RowFields } from '../table/row-fields';
import { type ConditionScale, parseCondition } from './conditions';

export type Grading =
  { condition: Condition } | { grader: Grader; grade: number };

const GRADER_PATTERNS: Array<[Grader, RegExp]> = [
  ['PSA', /\bpsa/i],
  ['BGS', /\b(bgs|beckett)/i],
  ['CGC', /\bcgc/i],
];
const UNGRADED = /^(|0|ungraded|not graded|raw|loose|none|no|nein|non|false)$/i;
const GRADE_NUMBER = /\d+([.,]\d+)?/;

/** A grade in a name cell, as in "Charizard PSA 10". */
export const GRADE_IN_NAME = /\b(psa|bgs|cgc) ?\d\d?([.,]\d)?\b/i;

function findGrader(text: string): Grader | undefined {
  return GRADER_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

function parseSlab(text: string): Grading {
  const grader = findGrader(text);
  const grade = Number(GRADE_NUMBER.exec(text)?.[0].replace(',', '.'));
  if (!grader || !GRADES_BY_GRADER[grader].includes(grade)) {
    throw new SkippedRowError('unsupported_grade', text);
  }
  return { grader, grade };
}

/** Reads the grader, grade and condition cells. A sheet may hold either kind of value in one column. */
export function parseGrading(
  fields: RowFields,
  scale: ConditionScale,
): Grading {
  const gradeText = [fields.grader, fields.grade]
    .filter(text => !UNGRADED.test(text))
    .join(' ');
  if (
    gradeText &&
    (GRADE_NUMBER.test(gradeText) || !parseCondition(gradeText, scale))
  ) {
    return parseSlab(gradeText);
  }
  if (findGrader(fields.condition)) {
    return parseSlab(fields.condition);
  }
  const gradeInName = GRADE_IN_NAME.exec(fields.name)?.[0];
  if (gradeInName) {
    return parseSlab(gradeInName);
  }
  const condition = parseCondition(
    fields.condition || gradeText || 'NM',
    scale,
  );
  if (!condition) {
    throw new SkippedRowError('invalid_condition', fields.condition);
  }
  return { condition };
}
