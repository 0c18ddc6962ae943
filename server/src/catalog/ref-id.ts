import { CARD_LANGUAGES, type CardLanguage } from './catalog-entry.dto';

export const WESTERN_LANGUAGES: readonly CardLanguage[] = CARD_LANGUAGES.filter(
  language => language !== 'ja',
);

/** `prefix` is a card's language or `sealed`; `id` is a TCGdex id or a Cardmarket product id. */
export interface RefIdParts {
  prefix: string;
  id: string;
}

export function splitRefId(refId: string): RefIdParts {
  const separatorIndex = refId.indexOf(':');
  return {
    prefix: refId.slice(0, Math.max(separatorIndex, 0)),
    id: refId.slice(separatorIndex + 1),
  };
}

export function isCardLanguage(text: string): text is CardLanguage {
  return CARD_LANGUAGES.some(language => language === text);
}

export function isWesternLanguage(text: string): boolean {
  return WESTERN_LANGUAGES.some(language => language === text);
}

/**
 * Returns the key under which finishes and prices are stored. All western printings of a card
 * share the English refId; a Japanese card or sealed product keeps its own.
 */
export function getMarketKey(refId: string): string {
  const { prefix, id } = splitRefId(refId);
  return isWesternLanguage(prefix) ? `en:${id}` : refId;
}
