import { getSetSizeTerm, tokenizeText } from './tokenizer';

/** Bit flags, so that one integer records which kinds of field a document matched in. */
export const FIELD_KINDS = { name: 1, number: 2, setCode: 4, other: 8 };

export interface SearchField {
  kind: number;
  /** The score of a token that equals a term of this field. */
  weight: number;
  /** Divided among a text's terms, so that "base set" ranks Base Set above Base Set 2. */
  coverageWeight?: number;
  requiresExactMatch?: boolean;
  /** Replaces `tokenizeText`. */
  getTerms?(text: string): string[];
}

/** Adds "hooh" to the terms of "Ho-Oh". */
function getPokemonNameTerms(name: string): string[] {
  return [...tokenizeText(name), ...tokenizeText(name.replaceAll('-', ''))];
}

export const SEARCH_FIELDS = {
  // No coverage weight: "charizard" means Charizard ex as much as Charizard.
  pokemonName: {
    kind: FIELD_KINDS.name,
    weight: 100,
    getTerms: getPokemonNameTerms,
  },
  otherCardName: { kind: FIELD_KINDS.name, weight: 88, coverageWeight: 12 },
  /** The western name of the Pokémon on a Japanese card. */
  speciesName: { kind: FIELD_KINDS.name, weight: 78 },
  productName: { kind: FIELD_KINDS.name, weight: 52, coverageWeight: 24 },
  productType: { kind: FIELD_KINDS.other, weight: 66 },
  number: { kind: FIELD_KINDS.number, weight: 85 },
  /** The letters and digits of a number such as `SWSH020`, as separate terms. */
  numberParts: {
    kind: FIELD_KINDS.number,
    weight: 70,
    requiresExactMatch: true,
    getTerms: number => tokenizeText(number.replace(/\d+/g, ' $& ')),
  },
  setSize: {
    kind: FIELD_KINDS.other,
    weight: 60,
    getTerms: setSize => [getSetSizeTerm(Number(setSize))],
  },
  setCode: { kind: FIELD_KINDS.setCode, weight: 77 },
  setName: { kind: FIELD_KINDS.other, weight: 52, coverageWeight: 24 },
  /** A rarity, finish, series or illustrator. */
  attribute: { kind: FIELD_KINDS.other, weight: 35 },
  language: { kind: FIELD_KINDS.other, weight: 62, requiresExactMatch: true },
} satisfies Record<string, SearchField>;
