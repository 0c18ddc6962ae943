import type { CardLanguage } from '../catalog/catalog-entry.dto';
import { splitRefId } from '../catalog/ref-id';
import { FIELD_KINDS, SEARCH_FIELDS } from './search-fields';
import type { PostingList, SearchIndex } from './search-index';
import { MATCH_QUALITY } from './term-matching';
import type { TokenMatches } from './token-matches';

export interface LanguageOptions {
  /** The language filter. */
  language?: CardLanguage;
  preferredLanguage: CardLanguage;
}

/**
 * Returns the `documentLists` that a token matches in its best field. A prefix counts like a
 * word: "team rocket" is as English as Spanish for "Team Rocket's Mewtwo".
 */
function findMatchedLists(
  tokenMatches: TokenMatches,
  documentLists: PostingList[],
): PostingList[] {
  const lists = documentLists.filter(list => tokenMatches.lists.has(list));
  const scores = lists.map(
    list =>
      list.field.weight *
      Math.min(tokenMatches.lists.get(list)!, MATCH_QUALITY.prefix),
  );
  const bestScore = Math.max(...scores);
  return lists.filter((_, listIndex) => scores[listIndex] === bestScore);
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
  { documents, listsByDocument }: SearchIndex,
  documentIndexes: number[],
  queryMatches: TokenMatches[],
  options: LanguageOptions,
): string[] {
  return documentIndexes.map(documentIndex => {
    const { marketKey, productType, languages } = documents[documentIndex];
    if (productType) {
      return marketKey;
    }
    const matchedLists = queryMatches.flatMap(tokenMatches =>
      findMatchedLists(tokenMatches, listsByDocument[documentIndex]),
    );
    const language =
      options.language ??
      selectLanguage(languages, matchedLists, options.preferredLanguage);
    return `${language}:${splitRefId(marketKey).id}`;
  });
}
