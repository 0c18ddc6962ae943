import type { CardLanguage } from '../../catalog/catalog-entry.dto';
import type { CatalogCard } from '../../catalog/catalog.service';
import { WESTERN_LANGUAGES } from '../../catalog/ref-id';
import { normalizeText } from '../ocr/text-line';
import type { IndexedCard, IndexedPrinting } from './indexed-card';

const LANGUAGES_WITH_ENGLISH_SPECIES_NAMES = ['it', 'es', 'pt'];

type Phrases = IndexedPrinting['phrases'];

/** Lists the phrases of `row` in the positions that they have on `primary`. */
function listPhrases(row: CatalogCard, primary: CatalogCard): Phrases {
  return [
    row.name,
    ...primary.abilities.map((_, index) => row.abilities[index]),
    ...primary.attacks.map((_, index) => row.attacks[index]?.name),
  ].map(phrase => normalizeText(phrase ?? '') || null);
}

/** Returns the row whose attributes stand for all the languages of one card. */
export function getPrimaryRow(rows: CatalogCard[]): CatalogCard {
  return rows.find(row => row.language === 'en') ?? rows[0];
}

/** Lists the printings of one card, given its catalog rows. */
export function listPrintings(rows: CatalogCard[]): IndexedPrinting[] {
  const primary = getPrimaryRow(rows);
  const [primaryName, ...primaryMoves] = listPhrases(primary, primary);
  const unknownMoves = primaryMoves.map(() => null);
  const languages: readonly CardLanguage[] =
    primary.language === 'en'
      ? WESTERN_LANGUAGES
      : rows.map(row => row.language);

  return languages.map(language => {
    const row = rows.find(candidate => candidate.language === language);
    if (!row) {
      const hasEnglishName =
        primary.hp !== null &&
        LANGUAGES_WITH_ENGLISH_SPECIES_NAMES.includes(language);
      const name = hasEnglishName ? primaryName : null;
      return { language, isDerived: true, phrases: [name, ...unknownMoves] };
    }
    const [name, ...moves] = listPhrases(row, primary);
    // The catalog repeats the English moves where it has no translation.
    const isUntranslated =
      row !== primary && moves.join() === primaryMoves.join();
    const phrases = [name, ...(isUntranslated ? unknownMoves : moves)];
    return { language, isDerived: false, phrases };
  });
}

/** Returns the key under which other cards may have a translation of each phrase. */
function listTranslationKeys(
  printing: IndexedPrinting,
  printings: IndexedPrinting[],
): string[] {
  const english = printings.find(({ language }) => language === 'en');
  return english?.phrases.map(phrase => `${printing.language}:${phrase}`) ?? [];
}

/** Fills each unknown phrase from another card that has the same English phrase. */
export function addTranslations(cards: readonly IndexedCard[]): void {
  function visitPhrases(
    visit: (phrases: Phrases, index: number, key: string) => void,
  ): void {
    for (const { printings } of cards) {
      for (const printing of printings) {
        listTranslationKeys(printing, printings).forEach((key, index) =>
          visit(printing.phrases, index, key),
        );
      }
    }
  }
  const translations = new Map<string, string | null>();
  visitPhrases((phrases, index, key) => {
    if (phrases[index] === null) {
      translations.set(key, null);
    }
  });
  visitPhrases((phrases, index, key) => {
    if (translations.get(key) === null) {
      translations.set(key, phrases[index]);
    }
  });
  visitPhrases((phrases, index, key) => {
    phrases[index] ??= translations.get(key) ?? null;
  });
}
