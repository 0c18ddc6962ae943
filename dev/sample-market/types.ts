import type { CalendarDate } from '../../server/src/common/calendar';

export const ELEMENTS = [
  'grass',
  'fire',
  'water',
  'lightning',
  'psychic',
  'fighting',
  'darkness',
  'colorless',
] as const;
export type CardElement = (typeof ELEMENTS)[number];

/** Creature stages in evolution order, then `item` for trainer cards. */
export const STAGES = ['basic', 'stage1', 'stage2', 'item'] as const;
export type Stage = (typeof STAGES)[number];

/** `rare` cards have a foil art window; `illustration` cards are full-art. */
export const RARITIES = ['common', 'uncommon', 'rare', 'illustration'] as const;
export type Rarity = (typeof RARITIES)[number];

export const FINISHES = ['normal', 'holo', 'reverse', 'holo-cosmos'] as const;
export type Finish = (typeof FINISHES)[number];

export type SampleLanguage = 'en' | 'de' | 'fr' | 'it' | 'es';
export type Translations = Record<SampleLanguage, string>;

export interface SampleSet {
  id: string;
  /** The abbreviation printed on the cards. */
  code: string;
  names: Translations;
  languages: SampleLanguage[];
  /** The printed denominator. Full-art cards are numbered above it. */
  officialCount: number;
  releaseDate: CalendarDate;
  expansionId: number;
}

/** A creature or item. Reprints share one subject. */
export interface Subject {
  names: Translations;
  stage: Stage;
  element: CardElement;
  palette: Record<'main' | 'light' | 'accent' | 'iris', string>;
  /** Symbol ids in art/sprites, each of the form `<slot>-<variant>`. */
  parts: string[];
}

export interface Attack {
  names: Translations;
  effects: Translations;
  cost: CardElement[];
  damage: number;
}

export interface CreatureStats {
  hp: number;
  attacks: Attack[];
  weakness: CardElement;
  retreatCost: number;
}

export interface SampleCard extends Subject {
  /** The TCGdex id, without a language: `fw01-006`. */
  id: string;
  localId: string;
  set: SampleSet;
  rarity: Rarity;
  /** The default finish is first. */
  finishes: Finish[];
  /** Null for a trainer card. */
  stats: CreatureStats | null;
  /** The level around which the default finish trades; null if unpriced. */
  basePriceEur: number | null;
  hasImage: boolean;
}

export type ProductKind = 'pack' | 'box' | 'eliteTrainerBox';

export interface SampleProduct {
  productId: number;
  name: string;
  kind: ProductKind;
  set: SampleSet;
  cover: Subject;
  basePriceEur: number;
}
