import type { CardLanguage } from '../../catalog/catalog-entry.dto';
import {
  isWesternLanguage,
  splitRefId,
  WESTERN_LANGUAGES,
} from '../../catalog/ref-id';
import type { Candidate, RowMatch } from './catalog-matcher';

/** Orders the western languages by the number of rows that can be in each. English wins a tie. */
export function rankFileLanguages(
  matches: readonly RowMatch[],
): CardLanguage[] {
  return WESTERN_LANGUAGES.map(language => ({
    language,
    rowCount: matches.filter(match => match.languages.includes(language))
      .length,
  }))
    .sort((left, right) => right.rowCount - left.rowCount)
    .map(({ language }) => language);
}

/** "Pikachu" in a list of German names is the German card. */
export function localizeCandidates(
  { candidates, languages }: RowMatch,
  fileLanguages: readonly CardLanguage[],
): Candidate[] {
  const language =
    fileLanguages.find(fileLanguage => languages.includes(fileLanguage)) ??
    fileLanguages[0];
  return candidates.map(({ refId, finish }) => {
    const { prefix, id } = splitRefId(refId);
    return {
      refId: isWesternLanguage(prefix) ? `${language}:${id}` : refId,
      finish,
    };
  });
}
