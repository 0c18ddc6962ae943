import type { CardLanguage } from '../catalog/catalog-entry.dto';
import { splitRefId } from '../catalog/ref-id';
import { SEARCH_FIELDS } from './search-fields';
import type { PostingList, SearchIndex, TokenMatches } from './search-index';

export interface LanguageOptions {
  /** The language filter. */
  language?: CardLanguage;
  preferredLanguage: CardLanguage;
}

interface ScoredList {
  list: PostingList;
  score: number;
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

/** Coverage is left out of these scores: a shorter translation is no likelier to be meant. */
function findBestLists(
  tokenMatches: TokenMatches,
  documentIndex: number,
): ScoredList[] {
  const scoredLists: ScoredList[] = [];
  tokenMatches.forEach((quality, list) => {
    if (containsDocument(list, documentIndex)) {
      scoredLists.push({ list, score: list.field.weight * quality });
    }
  });
  const bestScore = Math.max(...scoredLists.map(({ score }) => score));
  return scoredLists.filter(({ score }) => score === bestScore);
}

/** Selects the language that the query names, else that it is typed in, else the preferred one. */
function selectLanguage(
  languages: CardLanguage[],
  matches: ScoredList[],
  preferredLanguage: CardLanguage,
): CardLanguage {
  const namedLanguage = matches.find(
    ({ list }) => list.field === SEARCH_FIELDS.language,
  )?.list.language;
  const getScore = (language: CardLanguage): number =>
    matches
      .filter(({ list }) => list.language === language)
      .reduce((sum, { score }) => sum + score, 0);
  const getPreference = (language: CardLanguage): number =>
    ['en', preferredLanguage].lastIndexOf(language);
  const [bestLanguage] = languages.toSorted(
    (first, second) =>
      getScore(second) - getScore(first) ||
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
      queryMatches.flatMap(matches => findBestLists(matches, documentIndex)),
      options.preferredLanguage,
    );
  return `${language}:${splitRefId(marketKey).id}`;
}
