import { isWesternLanguage, splitRefId } from '../catalog/ref-id';
import type { SearchDocument } from './search-index';
import type { SearchQueryDto } from './search.dto';

export type SearchFilters = Pick<
  SearchQueryDto,
  'setKey' | 'language' | 'type'
>;

function isAvailableIn(document: SearchDocument, language: string): boolean {
  const { languages, productType, setKey } = document;
  if (languages.length === 0) {
    // A product that names no language is sold in all languages of its set.
    const isJapaneseSet = splitRefId(setKey ?? '').prefix === 'ja';
    return isJapaneseSet === (language === 'ja');
  }
  const hasDerivedPrintings = !productType && languages.includes('en');
  return (
    languages.some(candidate => candidate === language) ||
    (hasDerivedPrintings && isWesternLanguage(language))
  );
}

export function passesFilters(
  document: SearchDocument,
  { setKey, language, type }: SearchFilters,
): boolean {
  const refType = document.productType ? 'sealed' : 'card';
  return (
    (!setKey || setKey === document.setKey) &&
    (!type || type === refType || type === document.productType) &&
    (!language || isAvailableIn(document, language))
  );
}
