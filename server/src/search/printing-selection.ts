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

function containsDocument(
  { documentIndexes }: PostingList,
  documentIndex: number,
): boolean {
  let low = 0;
  let high = documentIndexes.length - 1;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (documentIndexes[middle] < documentIndex) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return documentIndexes[low] === documentIndex;
}

/**
 * Returns the texts of a document that a token matches, in its best field. A prefix counts like
 * a whole word: "team rocket" is no more Spanish than English for "Team Rocket's Mewtwo".
 */
function findMatchedLists(
  tokenMatches: TokenMatches,
  documentIndex: number,
): PostingList[] {
  const matches: { list: PostingList; score: number }[] = [];
  tokenMatches.forEach((quality, list) => {
    if (containsDocument(list, documentIndex)) {
      const score = list.field.weight * Math.min(quality, MATCH_QUALITY.prefix);
      matches.push({ list, score });
    }
  });
  const bestScore = Math.max(...matches.map(({ score }) => score));
  return matches
    .filter(({ score }) => score === bestScore)
    .map(({ list }) => list);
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

/** Returns the refId of the one printing that represents a document in the results. */
export function selectRefId(
  index: SearchIndex,
  documentIndex: number,
  queryMatches: TokenMatches[],
  options: LanguageOptions,
): string {
  const { marketKey, productType, languages } = index.documents[documentIndex];
  if (productType) {
    return marketKey;
  }
  const language =
    options.language ??
    selectLanguage(
      languages,
      queryMatches.flatMap(matches => findMatchedLists(matches, documentIndex)),
      options.preferredLanguage,
    );
  return `${language}:${splitRefId(marketKey).id}`;
}
