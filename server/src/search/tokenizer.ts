import { foldText } from '../catalog/fold-text';

const MAX_QUERY_TOKEN_COUNT = 12;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

const JAPANESE_TEXT = /[\p{scx=Katakana}\p{scx=Han}]+/gu;
const GRADE = /\b(?:psa|bgs|cgc) ?(?:10|\d(?:[.,]5)?)\b/gi;
const SET_SIZE = /(?<=\d[a-z]?) ?\/ ?[a-z]{0,2}(\d+)/i;

export function isJapaneseText(text: string): boolean {
  return text.search(JAPANESE_TEXT) >= 0;
}

function convertToKatakana(text: string): string {
  return text.replace(/[ぁ-ゖ]/g, character =>
    String.fromCharCode(character.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
  );
}

/** Splits text into folded terms without leading zeros. A set id such as `sv03.5` is one term. */
export function tokenizeText(text: string): string[] {
  const spelledText = text
    .replace(/(?<=\d)\.(?=\d)/g, 'pt')
    .replace(/[☆★]/g, ' gold star ')
    .replace(/δ/g, ' delta ');
  return convertToKatakana(foldText(spelledText))
    .replace(JAPANESE_TEXT, ' $& ')
    .replace(/(?<!\d)0+(?=\d)/g, '')
    .split(' ')
    .filter(Boolean);
}

/** Returns the term for the denominator of a printed number, which no other term can equal. */
export function getSetSizeTerm(setSize: number): string {
  return `/${setSize}`;
}

/** Splits a query into distinct tokens. A grade such as "PSA 10" selects no card and is dropped. */
export function tokenizeQuery(query: string): string[] {
  const text = query.normalize('NFKC').replace(GRADE, ' ');
  const setSize = Number(SET_SIZE.exec(text)?.[1]);
  const tokens = new Set(tokenizeText(text.replace(SET_SIZE, ' ')));
  if (setSize > 0) {
    tokens.add(getSetSizeTerm(setSize));
  }
  return [...tokens].slice(0, MAX_QUERY_TOKEN_COUNT);
}
