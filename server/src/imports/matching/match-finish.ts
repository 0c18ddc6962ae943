import { getOnlyItem } from '../../common/collections';
import type { RowFields } from '../table/row-fields';
import type { IndexedCard } from './card-index';
import { filterOrKeepAll } from './filters';
import type { FinishRequest } from './finish-request';
import type { BaseFinish } from './finish-words';

const PLAIN_FINISHES = ['normal', 'holo', 'reverse'];
// The catalog names this foil on the ordinary print of some early sets.
const STANDARD_FOIL = 'galaxy';
const NON_FOIL_RARITY = /^(common|uncommon|rare|none)?$/i;
// In these sets a reverse holo carries the set's logo, and the catalog lists it by that stamp alone.
const EX_SERIES_SET_KEY = /^en:ex\d/;
const MIN_SUBSTRING_LENGTH = 4;

/** Returns the special finish that has the row's product id to itself. */
function findProductFinish(
  { markets }: IndexedCard,
  fields: RowFields,
): string | undefined {
  const finish = getOnlyItem(
    markets.filter(
      market =>
        market.cardmarketId === Number(fields.cardmarketId) ||
        market.tcgplayerId === Number(fields.tcgplayerId),
    ),
  )?.finish;
  return finish && !PLAIN_FINISHES.includes(finish) ? finish : undefined;
}

/** "Shadowless" means holo-shadowless, not holo-shadowless-1st-edition. */
function removeExtendedFinishes(finishes: readonly string[]): string[] {
  return finishes.filter(
    finish => !finishes.some(other => finish.startsWith(`${other}-`)),
  );
}

/** `ball` is in `reverse-loveball`, but a short part must be a whole segment of the key. */
function hasPart(finish: string, part: string): boolean {
  return part.length < MIN_SUBSTRING_LENGTH
    ? finish.split('-').includes(part)
    : finish.includes(part.replace(/s$/, ''));
}

function findSpecialFinish(
  finishes: readonly string[],
  base: BaseFinish,
  parts: readonly string[],
): string | undefined {
  if (parts.length === 0) {
    return undefined;
  }
  const shortestMatches = removeExtendedFinishes(
    finishes.filter(finish => parts.every(part => hasPart(finish, part))),
  );
  const sameBaseMatches = shortestMatches.filter(finish =>
    finish.startsWith(base),
  );
  // Apps call a Master Ball reverse "Holofoil", so only a stated reverse must match its base.
  return getOnlyItem(
    sameBaseMatches.length > 0 || base === 'reverse'
      ? sameBaseMatches
      : shortestMatches,
  );
}

/** The catalog lists many foil-only cards under the placeholder finish `normal`. */
function isListedAsNormal(
  { printings, markets }: IndexedCard,
  rowRarity: string,
): boolean {
  const { rarity } =
    printings.find(({ language }) => language === 'en') ?? printings[0];
  return (
    markets.length === 1 ||
    !NON_FOIL_RARITY.test(rarity ?? '') ||
    /holo/i.test(rowRarity)
  );
}

function findPlainFinish(
  card: IndexedCard,
  base: BaseFinish,
  rowRarity: string,
): string | undefined {
  const finishes = card.markets.map(market => market.finish);
  const [defaultFinish] = finishes;
  const findOnlyFinish = (prefix: string): string | undefined => {
    const matches = removeExtendedFinishes(
      finishes.filter(finish => finish.startsWith(prefix)),
    );
    return getOnlyItem(
      filterOrKeepAll(
        matches,
        finish => finish === `${prefix}-${STANDARD_FOIL}`,
      ),
    );
  };
  if (base === 'default') {
    return findOnlyFinish(defaultFinish.split('-')[0]);
  }
  // On a card with no plain holo, "holo" can mean a special holo as well as the reverse.
  if (
    base === 'holo' &&
    !finishes.includes('holo') &&
    finishes.includes('normal')
  ) {
    return isListedAsNormal(card, rowRarity) ? 'normal' : undefined;
  }
  if (base === 'reverse' && EX_SERIES_SET_KEY.test(card.setKey)) {
    return findOnlyFinish(base) ?? findOnlyFinish(`${defaultFinish}-set-logo`);
  }
  return findOnlyFinish(base);
}

/** Returns the finish of `card` that the row names, or undefined if the user must choose. */
export function matchFinish(
  card: IndexedCard,
  fields: RowFields,
  { base, requiredParts, optionalParts, isSpecialPrint }: FinishRequest,
): string | undefined {
  const finishes = card.markets.map(market => market.finish);
  if (
    !PLAIN_FINISHES.includes(fields.finish) &&
    finishes.includes(fields.finish)
  ) {
    return fields.finish;
  }
  const specialFinish =
    findSpecialFinish(finishes, base, [...requiredParts, ...optionalParts]) ??
    findSpecialFinish(finishes, base, requiredParts);
  if (specialFinish || requiredParts.length > 0) {
    return specialFinish;
  }
  return (
    findProductFinish(card, fields) ??
    (isSpecialPrint ? undefined : findPlainFinish(card, base, fields.rarity))
  );
}
