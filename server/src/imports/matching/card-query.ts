import type { CardLanguage } from '../../catalog/catalog-entry.dto';
import { isCardLanguage, splitRefId } from '../../catalog/ref-id';
import type { RowFields } from '../table/row-fields';
import { parseLanguage } from '../values/languages';
import { QUALIFIER, toCardNameKey, toNumberKey } from './card-text';
import { filterByRegion } from './filters';

// `Oranguru #49`, `Aipom - 145/182`, `Zarude - 199` and `Charizard 4/102`.
const NUMBER_IN_NAME =
  /(?: #(\w+(?:\/\w+)?)| - ([a-z]*\d+[a-z]?(?:\/[\w-]+)?)| ([a-z]*\d+\/[\w-]+))$/i;

/** What a row says about which card it is. A missing text is ''. */
export interface CardQuery {
  fields: RowFields;
  tcgdexId: string;
  nameKey: string;
  numberKey: string;
  /** The 102 of `4/102`. */
  setSize: string;
  setKeys: readonly string[];
  language: CardLanguage | undefined;
}

export function createCardQuery(
  fields: RowFields,
  findSetKeys: (text: string) => readonly string[],
): CardQuery {
  const { prefix, id: tcgdexId } = splitRefId(fields.cardId);
  const plainName = fields.name.replace(QUALIFIER, '').trim();
  const numberInName = NUMBER_IN_NAME.exec(plainName)?.slice(1).find(Boolean);
  const [numberKey, setSize = ''] = toNumberKey(
    fields.number || numberInName || '',
  ).split('/');
  // The name comes first, because apps invent their own codes and reuse them.
  const setKeys = [fields.setName, fields.setCode]
    .filter(Boolean)
    .map(findSetKeys)
    .find(keys => keys.length > 0);
  const language =
    isCardLanguage(prefix) && !fields.language ? prefix : parseLanguage(fields);
  return {
    fields,
    tcgdexId,
    nameKey: toCardNameKey(plainName.replace(NUMBER_IN_NAME, '')),
    numberKey,
    setSize,
    setKeys: filterByRegion(
      setKeys ?? [],
      language,
      setKey => splitRefId(setKey).prefix === 'ja',
    ),
    language,
  };
}
