import { foldText } from '../../catalog/fold-text';
import {
  type CatalogSnapshot,
  getSetKey,
} from '../../catalog/catalog-snapshot';
import { LANGUAGE_MARKER } from '../values/languages';
import { MultiMap } from './multi-map';
import { JAPANESE_SET_ALIASES, WESTERN_SET_ALIASES } from './set-aliases';

const FILLER_WORDS =
  /\b(pokemon|tcg|the|and|vs|et|und|y|e|cards?|black star)\b/g;
// Apps list these subsets either on their own or as part of their parent set.
const SUBSET_SUFFIX =
  / (trainer gallery|galarian gallery|shiny vault|classic collection|unown collection)$/;
const SERIES_CODE_PREFIX =
  /^(sv|swsh|sm|xy|bw|hgss|hs|dp|ex|me|s|m|ev|eb|sl|nb)(\d+[a-z]?( 5)?)? /;
// The catalog names some subsets in English only, so they are also found by id.
const SUBSET_ID_SUFFIXES = ['', 'tg', 'gg', 'sv'];
// Without its filler word, this Japanese name would equal the western "151".
const JAPANESE_151_NAME = /\bcard 151\b/i;

/** The code in "SV04: Paradox Rift". */
export const SET_CODE_PREFIX = /^([\w.-]{2,7}): /;

function toNameKey(name: string): string {
  return foldText(name.replace(LANGUAGE_MARKER, ''))
    .replace(FILLER_WORDS, '')
    .replace('energies', 'energy')
    .replace('promos', 'promo')
    .replace(/(?<=mcdonalds.*)(promo|collection)/, '')
    .replace(/ +/g, ' ')
    .trim()
    .replace(/^promo (.+)/, '$1 promo');
}

function removeSpaces(nameKey: string): string {
  return nameKey.replaceAll(' ', '');
}

/** Finds sets by the names and codes that collectors and other apps use. */
export class SetIndex {
  private readonly setKeysByName = new MultiMap<string, string>();
  private readonly setKeysByCode = new MultiMap<string, string>();
  private readonly seriesNames = new Set<string>();

  constructor({ sets, cardsByMarketKey }: CatalogSnapshot) {
    for (const {
      language,
      id,
      name,
      seriesName,
      abbreviation,
      alternateCodes,
    } of sets) {
      const setKey = getSetKey(language, id);
      this.addName(name, setKey);
      if (seriesName && /promo/i.test(name)) {
        this.addName(`${seriesName} promo`, setKey);
      }
      for (const code of [id, abbreviation ?? id, ...alternateCodes]) {
        this.setKeysByCode.addValue(code.toLowerCase(), setKey);
      }
      this.seriesNames.add(toNameKey(seriesName ?? ''));
    }
    // A catalog can be loaded without its sets file.
    for (const [
      { set, language, setId, setName },
    ] of cardsByMarketKey.values()) {
      if (!set) {
        this.addName(setName, getSetKey(language, setId));
        this.setKeysByCode.addValue(
          setId.toLowerCase(),
          getSetKey(language, setId),
        );
      }
    }
    this.addAliases('en', WESTERN_SET_ALIASES);
    this.addAliases('ja', JAPANESE_SET_ALIASES);
  }

  /** Returns the keys of all sets, western and Japanese, that `text` may name. */
  findSetKeys(text: string): readonly string[] {
    if (JAPANESE_151_NAME.test(text)) {
      return [getSetKey('ja', 'SV2a')];
    }
    const nameMatches = this.listSpellings(text)
      .map(spelling => this.setKeysByName.getValues(removeSpaces(spelling)))
      .find(setKeys => setKeys.length > 0);
    const setKeys =
      nameMatches ?? this.setKeysByCode.getValues(text.toLowerCase());
    return setKeys.flatMap(setKey =>
      SUBSET_ID_SUFFIXES.map(suffix => setKey + suffix),
    );
  }

  /** Lists `text` with ever more of an app's additions removed, the most literal first. */
  private listSpellings(text: string): string[] {
    const name = toNameKey(text.replace(/\([^()]*\)/g, ''));
    const namesWithoutSeries = [...this.seriesNames]
      .filter(series => name.startsWith(`${series} `))
      .map(series => name.slice(series.length + 1));
    // "XY Base Set" must be tried as "XY" before it is tried as "Base Set".
    return [
      toNameKey(text),
      name,
      name.replace(SERIES_CODE_PREFIX, ''),
      ...namesWithoutSeries,
      toNameKey(text.replace(SET_CODE_PREFIX, '')),
    ].flatMap(spelling => [spelling, spelling.replace(/ base( set)?$/, '')]);
  }

  private addName(name: string, setKey: string): void {
    const nameKey = toNameKey(name);
    this.setKeysByName.addValue(removeSpaces(nameKey), setKey);
    this.setKeysByName.addValue(
      removeSpaces(nameKey.replace(SUBSET_SUFFIX, '')),
      setKey,
    );
    // PriceCharting has one set for all promos.
    if (nameKey.endsWith(' promo')) {
      this.setKeysByName.addValue('promo', setKey);
    }
  }

  private addAliases(
    language: string,
    aliasesBySetId: Record<string, string>,
  ): void {
    for (const [setId, aliases] of Object.entries(aliasesBySetId)) {
      aliases
        .split(',')
        .forEach(alias => this.addName(alias, getSetKey(language, setId)));
    }
  }
}
