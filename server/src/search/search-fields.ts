import { getSetSizeTerm, tokenizeText } from './tokenizer';

/** Bit flags, so that one integer records which kinds of field a document matched in. */
export const FIELD_KINDS = { name: 1, number: 2, setCode: 4, other: 8 };

export interface SearchField {
  kind: number;
  /** The score of a token that equals a term of this field. */
  weight: number;
  /** Shared by a text's terms, so that "base set" ranks Base Set above Base Set 2. */
  coverageWeight?: number;
  requiresExactMatch?: boolean;
  /** Replaces `tokenizeText`. */
  getTerms?(text: string): string[];
}

/** Adds "hooh" to the terms of "Ho-Oh", and "rocket" to those of "Rocket's Mewtwo". */
function getPokemonNameTerms(name: string): string[] {
  return tokenizeText(`${name} ${name.replace(/-|['’]s\b/g, '')}`);
}

export const SEARCH_FIELDS = {
  // No coverage weight: "charizard" means Charizard ex as much as Charizard.
  pokemonName: {
    kind: FIELD_KINDS.name,
    weight: 1000,
    getTerms: getPokemonNameTerms,
  },
  otherCardName: { kind: FIELD_KINDS.name, weight: 900, coverageWeight: 120 },
  /** The western name of the Pokémon on a Japanese card. */
  speciesName: { kind: FIELD_KINDS.name, weight: 780 },
  productName: { kind: FIELD_KINDS.name, weight: 520, coverageWeight: 240 },
  productType: { kind: FIELD_KINDS.other, weight: 660 },
  number: { kind: FIELD_KINDS.number, weight: 740 },
  /** The letters and digits of a number such as `SWSH020`, as separate terms. */
  numberParts: {
    kind: FIELD_KINDS.number,
    weight: 700,
    requiresExactMatch: true,
    getTerms: number => tokenizeText(number.replace(/\d+/g, ' $& ')),
  },
  setSize: {
    kind: FIELD_KINDS.other,
    weight: 600,
    getTerms: setSize => [getSetSizeTerm(Number(setSize))],
  },
  // Below the prefix of a name: "gen" means Gengar more often than the set GEN.
  setCode: {
    kind: FIELD_KINDS.setCode,
    weight: 770,
    requiresExactMatch: true,
    getTerms: code => tokenizeText(code.replace(/[/&]/g, '')),
  },
  setName: { kind: FIELD_KINDS.other, weight: 520, coverageWeight: 240 },
  language: { kind: FIELD_KINDS.other, weight: 620, requiresExactMatch: true },
  finish: { kind: FIELD_KINDS.other, weight: 350, requiresExactMatch: true },
  /** A rarity, series or illustrator, or the set of a sealed product. */
  attribute: { kind: FIELD_KINDS.other, weight: 350 },
} satisfies Record<string, SearchField>;
