// Every pattern here applies to text that `foldText` has normalized.
import { LANGUAGE_MARKER } from '../values/languages';

/** `default` is what many apps write for any card that is not a reverse holo. */
export type BaseFinish = 'default' | 'normal' | 'holo' | 'reverse';

const BASE_PATTERNS: Array<[BaseFinish, RegExp]> = [
  ['reverse', /\b(revers[ea]|invers[ea]|mirror|(rev|rh)\b)/],
  ['normal', /\b(non?|nicht|sans) ?(holo|foil)/],
  ['holo', /holo(?!n)|foil|\bolo|brillante/],
];

const PART_PATTERNS = Object.entries({
  '1st-edition':
    /\b(1st|first|1|1ere|1a|erste|prima|primera) (ed|auflage)|\b(edition |ed ?)1\b|erstauflage|\b1st$/m,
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
  /stamp|pattern|exclusive|championship|league|winner|miscellaneous|battle academy|trick or trade|alternate art promo|misprint|\berror\b|signed|\bmetal card/;

const FINISH_PATTERN_SOURCE = [...PART_PATTERNS, ...BASE_PATTERNS]
  .map(([, pattern]) => pattern.source)
  .join('|');
// Extends each match to whole words: "1st ed" also covers "1st edition".
const FINISH_PHRASE = new RegExp(
  `(?<!\\S)\\S*?(?:${FINISH_PATTERN_SOURCE})\\S*`,
  'gm',
);
// Rarities, artwork notes, card numbers and filler, none of which selects a finish.
const NEUTRAL_WORD =
  /^(norma\w*|regular|standard|base|basic|unlimited|edition|promo|rare|(un)?common|art|full|alt|alternate|special|illustration|secret|ultra|hyper|super|double|shiny|rainbow|gold|prism|star|delta|species|pokemon|card|series|pattern|stamp(ed)?|exclusive|no|nein|non|false|\d{1,3})$/;

export function findBaseFinish(text: string): BaseFinish {
  return (
    BASE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'default'
  );
}

/** Lists the parts of a finish key that `text` names, such as `1st-edition`. */
export function listFinishParts(text: string): string[] {
  return PART_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(
    ([part]) => part,
  );
}

export function namesSpecialPrint(text: string): boolean {
  return SPECIAL_PRINT.test(text);
}

/** Lists the words of `text` that no table here accounts for. */
export function listUnknownWords(text: string): string[] {
  return text
    .replace(FINISH_PHRASE, '')
    .split(/\s+/)
    .filter(
      word => word && !NEUTRAL_WORD.test(word) && !LANGUAGE_MARKER.test(word),
    );
}
