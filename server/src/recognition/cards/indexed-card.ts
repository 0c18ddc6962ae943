import type { CardLanguage } from '../../catalog/catalog-entry.dto';
import type { ReferenceImage } from '../artwork/artwork-index';

export interface IndexedPrinting {
  language: CardLanguage;
  /** The catalog has no row for this language, though the card may have been printed in it. */
  isDerived: boolean;
  /** The name, then each ability and attack. Null where the wording is unknown. */
  phrases: (string | null)[];
}

/** What is printed on a card in all its languages. All text has been through `normalizeText`. */
export interface IndexedCard {
  marketKey: string;
  printings: IndexedPrinting[];
  /** The English name, or else that of the first printing. */
  name: string;
  /** The collector number without its total or leading zeros, as on a slab label. */
  shortNumber: string;
  /** The forms in which the collector number may be printed, such as `71/72` and `071/072`. */
  printedNumbers: string[];
  /** Null if the card does not show its set's code. */
  setCode: string | null;
  setName: string;
  year: number | null;
  illustrator: string | null;
  hp: number | null;
  damages: string[];
  dexIds: number[];
  image: ReferenceImage | null;
}

export function isJapaneseCard(card: IndexedCard): boolean {
  return card.printings[0].language === 'ja';
}
