import { foldText } from '../../catalog/fold-text';
import { type CatalogSnapshot, getSetKey } from '../../search/catalog-snapshot';
import { LANGUAGE_MARKER } from '../values/languages';
import { MultiMap } from './multi-map';
import { JAPANESE_SET_ALIASES, WESTERN_SET_ALIASES } from './set-aliases';

const FILLER_WORDS = /\b(pokemon|tcg|and|et|und|y|e|cards?|black star)\b/g;
// Apps list these subsets either on their own or as part of their parent set.
const SUBSET_SUFFIX =
  / (trainer gallery|galarian gallery|shiny vault|classic collection|unown collection)$/;
const SERIES_CODE_PREFIX =
  /^(sv|swsh|sm|xy|bw|hgss|hs|dp|ex|me|s|m)(\d+[a-z]?( 5)?)? /;

function toNameKey(name: string): string {
  return foldText(name.replace(LANGUAGE_MARKER, ''))
    .replace(FILLER_WORDS, '')
    .replace('energies', 'energy')
    .replace('promos', 'promo')
    .replace(/(?<=mcdonalds.*)(promo|collection)/, '')
    .replace(/ +/g, ' ')
    .trim();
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
    const nameMatches = this.listSpellings(text)
      .map(spelling => this.setKeysByName.getValues(spelling))
      .find(setKeys => setKeys.length > 0);
    return nameMatches ?? this.setKeysByCode.getValues(text.toLowerCase());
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
    ].flatMap(spelling => [spelling, spelling.replace(/ base( set)?$/, '')]);
  }

  private addName(name: string, setKey: string): void {
    const nameKey = toNameKey(name);
    this.setKeysByName.addValue(nameKey, setKey);
    this.setKeysByName.addValue(nameKey.replace(SUBSET_SUFFIX, ''), setKey);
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
