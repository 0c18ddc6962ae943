import type { CardLanguage } from '../../catalog/catalog-entry.dto';
import type { CatalogCard } from '../../catalog/catalog.service';
import { WESTERN_LANGUAGES } from '../../catalog/ref-id';
import { normalizeText } from '../ocr/text-line';
import type { IndexedPrinting } from './indexed-card';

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

function listPrintingsOfCard(rows: CatalogCard[]): IndexedPrinting[] {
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

/**
 * Lists the printings of each card, given its catalog rows. An unknown phrase is taken from
 * another card that has the same English phrase.
 */
export function listPrintings(cards: CatalogCard[][]): IndexedPrinting[][] {
  const printingsByCard = cards.map(listPrintingsOfCard);
  const entries = printingsByCard.flatMap(printings =>
    printings.map(printing => ({
      phrases: printing.phrases,
      keys: listTranslationKeys(printing, printings),
    })),
  );
  const translations = new Map<string, string | null>();
  for (const { phrases, keys } of entries) {
    keys.forEach((key, index) => {
      translations.set(key, translations.get(key) ?? phrases[index]);
    });
  }
  for (const { phrases, keys } of entries) {
    keys.forEach((key, index) => {
      phrases[index] ??= translations.get(key) ?? null;
    });
  }
  return printingsByCard;
}
