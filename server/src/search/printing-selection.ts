import type { CardLanguage } from '../catalog/catalog-entry.dto';
import { splitRefId } from '../catalog/ref-id';
import { FIELD_KINDS, SEARCH_FIELDS } from './search-fields';
import type { PostingList, SearchIndex, TokenMatches } from './search-index';
import { MATCH_QUALITY } from './term-matching';

export interface LanguageOptions {
  /** The language filter. */
  language?: CardLanguage;
  preferredLanguage: CardLanguage;
}

interface ScoredList {
  list: PostingList;
  score: number;
}

/**
 * Returns, for each of `documentIndexes`, the texts that a token matches in its best field. A
 * prefix counts like a word: "team rocket" is as English as Spanish for "Team Rocket's Mewtwo".
 */
function findMatchedLists(
  tokenMatches: TokenMatches,
  documentIndexes: number[],
  documentCount: number,
): PostingList[][] {
  const resultIndexes = new Int16Array(documentCount).fill(-1);
  documentIndexes.forEach((documentIndex, resultIndex) => {
    resultIndexes[documentIndex] = resultIndex;
  });
  const matchesByResult = documentIndexes.map((): ScoredList[] => []);
  for (const [list, quality] of tokenMatches) {
    const score = list.field.weight * Math.min(quality, MATCH_QUALITY.prefix);
    for (const documentIndex of list.documentIndexes) {
      if (resultIndexes[documentIndex] >= 0) {
        matchesByResult[resultIndexes[documentIndex]].push({ list, score });
      }
    }
  }
  return matchesByResult.map(matches => {
    const bestScore = Math.max(...matches.map(({ score }) => score));
    return matches
      .filter(({ score }) => score === bestScore)
      .map(({ list }) => list);
  });
}

/** In order of precedence: the language named, that of the typed name, of the set, the preferred. */
function selectLanguage(
  languages: readonly CardLanguage[],
  matchedLists: PostingList[],
  preferredLanguage: CardLanguage,
): CardLanguage {
  const namedLanguage = matchedLists.find(
    list => list.field === SEARCH_FIELDS.language,
  )?.language;
  const countMatches = (language: CardLanguage, fieldKind: number): number =>
    matchedLists.filter(
      list => list.language === language && list.field.kind === fieldKind,
    ).length;
  const getPreference = (language: CardLanguage): number =>
    ['en', preferredLanguage].lastIndexOf(language);
  const [bestLanguage] = languages.toSorted(
    (first, second) =>
      countMatches(second, FIELD_KINDS.name) -
        countMatches(first, FIELD_KINDS.name) ||
      countMatches(second, FIELD_KINDS.other) -
        countMatches(first, FIELD_KINDS.other) ||
      getPreference(second) - getPreference(first),
  );
  return namedLanguage ?? bestLanguage;
}

/** Returns the refId of the one printing that represents each of `documentIndexes`. */
export function selectRefIds(
  { documents }: SearchIndex,
  documentIndexes: number[],
  queryMatches: TokenMatches[],
  options: LanguageOptions,
): string[] {
  const listsByToken = queryMatches.map(tokenMatches =>
    findMatchedLists(tokenMatches, documentIndexes, documents.length),
  );
  return documentIndexes.map((documentIndex, resultIndex) => {
    const { marketKey, productType, languages } = documents[documentIndex];
    if (productType) {
      return marketKey;
    }
    const matchedLists = listsByToken.flatMap(lists => lists[resultIndex]);
    const language =
      options.language ??
      selectLanguage(languages, matchedLists, options.preferredLanguage);
    return `${language}:${splitRefId(marketKey).id}`;
  });
}
