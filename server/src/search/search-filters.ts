import type { SearchDocument, SearchIndex } from './search-index';
import type { SearchQueryDto } from './search.dto';

export type SearchFilters = Pick<
  SearchQueryDto,
  'setKey' | 'language' | 'type'
>;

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

export function filterDocuments(
  { documents }: SearchIndex,
  documentIndexes: readonly number[],
  filters: SearchFilters,
): readonly number[] {
  return filters.setKey || filters.language || filters.type
    ? documentIndexes.filter(index => passesFilters(documents[index], filters))
    : documentIndexes;
}
