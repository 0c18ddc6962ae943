import type { SearchDocument, SearchIndex } from './search-index';
import type { SearchQueryDto } from './search.dto';

type SearchFilters = Pick<SearchQueryDto, 'setKey' | 'language' | 'type'>;

/** Lists the indexes of the documents that satisfy `isMatch` and pass the filters. */
export type DocumentSelector = (
  isMatch: (documentIndex: number) => boolean,
) => number[];

function passesFilters(
  document: SearchDocument,
  { setKey, language, type }: SearchFilters,
): boolean {
  const refType = document.productType ? 'sealed' : 'card';
  return (
    (!setKey || setKey === document.setKey) &&
    (!type || type === refType || type === document.productType) &&
    (!language || document.filterLanguages.includes(language))
  );
}

/** The selector keeps the order of `documentIndexes`. */
export function createDocumentSelector(
  { documents }: SearchIndex,
  documentIndexes: readonly number[],
  filters: SearchFilters,
): DocumentSelector {
  const hasFilters = Boolean(
    filters.setKey || filters.language || filters.type,
  );
  return isMatch => {
    // Reading a document is far slower than reading a score, so only the matches are read.
    const matches = documentIndexes.filter(isMatch);
    return hasFilters
      ? matches.filter(index => passesFilters(documents[index], filters))
      : matches;
  };
}
