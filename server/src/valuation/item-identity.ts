import type { CatalogEntry } from '../catalog/catalog-entry.dto';
import { resolveFinish } from '../catalog/resolve-finish';
import { GRADES_BY_GRADER } from '../prices/tier';
import { InvalidFieldError } from './invalid-field-error';
import type { ItemFields } from './vault-item.entity';

type Grading = Pick<ItemFields, 'condition' | 'grader' | 'grade'>;

export type IdentityInput = Pick<ItemFields, 'refId'> &
  Partial<Grading & Pick<ItemFields, 'refType' | 'finish'>>;

/** What an item is, and so which market and tier price it. */
type ItemIdentity = Required<IdentityInput> & Pick<ItemFields, 'tier'>;

function resolveGrading(
  { condition = null, grader = null, grade = null }: Partial<Grading>,
  entry: CatalogEntry,
): Grading & Pick<ItemFields, 'tier'> {
  if (grader === null && grade === null) {
    const rawCondition = condition ?? 'NM';
    return entry.refType === 'sealed'
      ? { condition: null, grader, grade, tier: 'sealed' }
      : { condition: rawCondition, grader, grade, tier: `raw_${rawCondition}` };
  }
  const createError = (message: string): Error =>
    new InvalidFieldError('invalid_grade', 'grade', message);
  if (entry.refType === 'sealed') {
    throw createError(`Sealed product "${entry.refId}" cannot have a grade.`);
  }
  if (grader === null || grade === null) {
    throw createError('grader and grade must both be set or both be null.');
  }
  if (condition !== null) {
    throw createError('Set either condition, or grader and grade.');
  }
  if (!GRADES_BY_GRADER[grader].includes(grade)) {
    throw createError(`Grader ${grader} does not give grade ${grade}.`);
  }
  return { condition, grader, grade, tier: `${grader}_${grade}` };
}

/** Validates `input` against its catalog entry, and fills in the default finish and condition. */
export function resolveIdentity(
  input: IdentityInput,
  entry: CatalogEntry | undefined,
): ItemIdentity {
  if (!entry || (input.refType && input.refType !== entry.refType)) {
    throw new InvalidFieldError(
      'unknown_ref',
      'refId',
      `The catalog has no ${input.refType ?? 'entry'} with refId "${input.refId}".`,
    );
  }
  return {
    refId: entry.refId,
    refType: entry.refType,
    finish: resolveFinish(entry, input.finish),
    ...resolveGrading(input, entry),
  };
}

/**
 * Applies an edit. A new condition replaces a grade and the reverse, and a new card keeps the
 * finish if it has it.
 */
export function changeIdentity(
  item: ItemIdentity,
  changes: Partial<IdentityInput>,
  entry: CatalogEntry | undefined,
): ItemIdentity {
  const refId = changes.refId ?? item.refId;
  // An edit must not alter or refuse a finish that the catalog has since dropped.
  const entryWithFinish =
    entry && item.finish && refId === item.refId
      ? { ...entry, finishes: [...entry.finishes, item.finish] }
      : entry;
  const input = {
    finish: entryWithFinish?.finishes.find(finish => finish === item.finish),
    condition: changes.grader ? null : item.condition,
    grader: changes.condition ? null : item.grader,
    grade: changes.condition ? null : item.grade,
    ...changes,
    refId,
  };
  return resolveIdentity(input, entryWithFinish);
}
