import { foldText } from '../../catalog/fold-text';
import type { RowFields } from '../table/row-fields';
import { isTrueValue } from '../values/ownership';
import { QUALIFIER } from './card-text';

/** `default` is what many apps write for any card that is not a reverse holo. */
export type BaseFinish = 'default' | 'normal' | 'holo' | 'reverse';

export interface FinishRequest {
  base: BaseFinish;
  /** Parts that the finish key must contain, such as `1st-edition`. */
  parts: string[];
  /** The row names a stamp or special print that `parts` does not capture. */
  isUnknownPrint: boolean;
}

const BASE_PATTERNS: Array<[BaseFinish, RegExp]> = [
  ['reverse', /\b(revers[ea]|rev|rh|invers[ea])/],
  ['normal', /\b(non?|nicht|sans) ?(holo|foil)/],
  ['holo', /holo|foil|\bolo|brillante/],
];

const PART_PATTERNS = Object.entries({
  '1st-edition':
    /\b(1st|first|1|1ere|1a|erste|prima|primera) (ed|auflage)|edition 1\b|erstauflage/,
  shadowless: /shadowless/,
  '1999-2000': /1999 2000/,
  masterball: /(master|meister) ?ball/,
  pokeball: /poke ?ball/,
  loveball: /love ?ball/,
  duskball: /dusk ?ball/,
  quickball: /quick ?ball/,
  friendball: /friend ?ball/,
  'reverse-energy': /energy (symbol|pattern|reverse)|reverse energy/,
  'team-rocket': /^team rocket( pattern| reverse.*)?$/m,
  cosmos: /[ck]osmos? ?(holo|foil|$)/m,
  'cracked-ice': /cracked ice/,
  'set-logo': /(expansion|set) (stamp|logo)/,
  'pre-release': /pre ?release/,
  staff: /\bstaff\b/,
  jumbo: /jumbo|oversize/,
  'pokemon-center': /pokemon center (exclusive|stamp)|^pokemon center$/m,
  'player-rewards-program': /prize pack|play pokemon/,
  snowflake: /holiday calendar|snowflake/,
  gamestop: /gamestop/,
  'eb-games': /eb games/,
});

const SPECIAL_PRINT =
  /stamp|pattern|exclusive|championship|pokemon league|league promo|winner|miscellaneous|battle academy|trick or trade|alternate art promo|misprint|\berror\b|signed|\bmetal card/;
const NEUTRAL_FINISH =
  /^$|norma|regular|standard|\bbas(e|ic)|unlimited|promo|rare|common|\bart\b|^(no|nein|non|false|0)$/;

/** Collects what the finish column, the flag columns, the name and the set name say. */
export function readFinishRequest(fields: RowFields): FinishRequest {
  const finishText = isTrueValue(fields.finish)
    ? 'holo'
    : foldText(fields.finish);
  const text = [
    finishText,
    ...(fields.name.match(QUALIFIER) ?? []).map(foldText),
    isTrueValue(fields.isReverse) ? 'reverse' : '',
    isTrueValue(fields.isFirstEdition) ? '1st edition' : '',
  ].join('\n');
  // The prefix keeps a set's name, such as Team Rocket, from matching a pattern for a whole line.
  const textWithSet = `${text}\nin ${foldText(fields.setName)}`;
  const isFinishKnown =
    NEUTRAL_FINISH.test(finishText) ||
    [...BASE_PATTERNS, ...PART_PATTERNS].some(([, pattern]) =>
      pattern.test(finishText),
    );
  const parts = PART_PATTERNS.filter(([, pattern]) =>
    pattern.test(textWithSet),
  ).map(([part]) => part);
  return {
    base:
      BASE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'default',
    parts,
    isUnknownPrint:
      !isFinishKnown || (parts.length === 0 && SPECIAL_PRINT.test(textWithSet)),
  };
}
