import { type CardLanguage } from '../../catalog/catalog-entry.dto';
import { SkippedRowError } from '../skip-reasons';
import type { RowFields } from '../table/row-fields';
import { createSynonymLookup } from './synonym-table';

// The digits are Cardmarket's language ids.
const findLanguage = createSynonymLookup<CardLanguage | 'unspecified'>({
  en: 'EN, ENG, US, UK, GB, English, Englisch, Anglais, Inglese, Inglés, 1',
  fr: 'FR, FRA, FRE, French, Französisch, Français, Francese, Francés, 2',
  de: 'DE, DEU, GER, German, Deutsch, Allemand, Tedesco, Alemán, 3',
  es: 'ES, ESP, SPA, SP, Spanish, Spanisch, Espagnol, Spagnolo, Español, 4',
  it: 'IT, ITA, Italian, Italienisch, Italien, Italiano, 5',
  ja: 'JA, JP, JPN, JAP, Japan, Japanese, Japanisch, Japonais, Giapponese, Japonés, 日本語, 7',
  pt: 'PT, POR, PT-BR, Portuguese, Portugiesisch, Portugais, Portoghese, Portugués, 8',
  unspecified: 'International',
});

/**
 * A language that an app writes into a name or set name, such as `(JP)` or `Japanese`.
 * A "Japanese back" is a finish of a western card.
 */
export const LANGUAGE_MARKER =
  /(?<!\p{L})(JPN?|CN|KR|japanese(?!.back)|chinese|korean|thai|indonesian|german|french|italian|spanish|portuguese)(?!\p{L})|(?<=[([])(EN|DE|FR|IT|ES|PT|JA)(?=[)\]])/iu;

/** Returns undefined if the row does not state its language. */
export function parseLanguage({
  language,
  name,
  setName,
  finish,
}: RowFields): CardLanguage | undefined {
  const text =
    LANGUAGE_MARKER.exec(`${name} ${setName} ${finish}`)?.[0] ?? language;
  const match = findLanguage(text);
  if (text && !match) {
    throw new SkippedRowError('unsupported_language', text);
  }
  return match === 'unspecified' ? undefined : match;
}
