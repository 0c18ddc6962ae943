import type { CardLanguage } from '../../catalog/catalog-entry.dto';
import { foldText } from '../../catalog/fold-text';
import { isCardLanguage, splitRefId } from '../../catalog/ref-id';
import type { RowFields } from '../table/row-fields';
import { GRADE_IN_NAME } from '../values/grading';
import { LANGUAGE_MARKER, parseLanguage } from '../values/languages';
import { QUALIFIER, toCardNameKey, toNumberKey } from './card-text';
import { filterByRegion } from './filters';
import { SET_CODE_PREFIX } from './set-index';

// `Oranguru #49`, `Aipom - 145/182`, `Zarude - 199` and `Charizard 4/102`.
const NUMBER_IN_NAME =
  /(?: #(\w+(?:\/\w+)?)| - ([a-z]*\d+[a-z]?(?:\/[\w-]+)?)| ([a-z]*\d+\/[\w-]+))$/i;

/** What a row says about which card it is. A missing text is ''. */
export interface CardQuery {
  fields: RowFields;
  tcgdexId: string;
  /** The folded name without qualifiers, number or grade. */
  plainName: string;
  nameKey: string;
  /** The name's folded qualifiers in square brackets, which name a print. */
  variants: string[];
  /** The name's folded qualifiers in parentheses. */
  notes: string[];
  numberKey: string;
  /** The 102 of `4/102`. */
  setSize: string;
  setKeys: readonly string[];
  language: CardLanguage | undefined;
}

type SetKeyLookup = (text: string) => readonly string[];

function isJapaneseSet(setKey: string): boolean {
  return splitRefId(setKey).prefix === 'ja';
}

function listSetKeys(
  { setName, setCode }: RowFields,
  language: CardLanguage | undefined,
  findSetKeys: SetKeyLookup,
): readonly string[] {
  const code = setCode || SET_CODE_PREFIX.exec(setName)?.[1];
  const codeKeys = code ? findSetKeys(code) : [];
  const nameKeys = setName ? findSetKeys(setName) : [];
  // The name comes first, because apps invent their own codes and reuse them.
  if (nameKeys.length === 0) {
    return setCode ? codeKeys : [];
  }
  // Only the code tells the Japanese "SV11B: Black Bolt" from the western set of that name.
  const sharedKeys = nameKeys.filter(setKey => codeKeys.includes(setKey));
  const mayBeJapanese = language === undefined || language === 'en';
  return mayBeJapanese && sharedKeys.some(isJapaneseSet)
    ? sharedKeys
    : nameKeys;
}

export function createCardQuery(
  fields: RowFields,
  findSetKeys: SetKeyLookup,
): CardQuery {
  const { prefix, id: tcgdexId } = splitRefId(fields.cardId);
  const name = fields.name
    .replace(GRADE_IN_NAME, '')
    .replace(LANGUAGE_MARKER, '');
  const listQualifiers = (bracket: string): string[] =>
    (name.match(QUALIFIER) ?? [])
      .filter(qualifier => qualifier.startsWith(bracket))
      .map(foldText);
  // Cardmarket puts a card's attacks in square brackets.
  const hasAttacks = Boolean(fields.cardmarketId) || name.includes(' | ');
  const nameAndNumber = name.replace(QUALIFIER, '').trim();
  const plainName = nameAndNumber.replace(NUMBER_IN_NAME, '');
  const numberInName = NUMBER_IN_NAME.exec(nameAndNumber)
    ?.slice(1)
    .find(Boolean);
  const [numberKey, setSize = ''] = toNumberKey(
    fields.number || numberInName || '',
  ).split('/');
  const language =
    isCardLanguage(prefix) && !fields.language ? prefix : parseLanguage(fields);
  return {
    fields,
    tcgdexId,
    plainName: foldText(plainName),
    nameKey: toCardNameKey(plainName),
    variants: hasAttacks ? [] : listQualifiers('['),
    notes: listQualifiers('('),
    numberKey,
    setSize,
    setKeys: filterByRegion(
      listSetKeys(fields, language, findSetKeys),
      language,
      isJapaneseSet,
    ),
    language,
  };
}
