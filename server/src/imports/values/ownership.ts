import { MAX_ITEM_QUANTITY } from '../../valuation/vault-item.entity';
import { SkippedRowError } from '../skip-reasons';
import type { RowFields } from '../table/row-fields';

const OTHER_GAME =
  /^(one piece|magic\b|mtg|yu-?gi-?oh|(disney )?lorcana|digimon|dragon ?ball|flesh (and|&) blood|star wars|wei(ss|ß) schwarz|union arena|gundam|riftbound|marvel|metazoo|funko|(base|basket|foot)ball|hockey|soccer)/i;
const NOT_OWNED_LIST = /wish|\bwant|watch|wunsch|souhait|desider|deseo|^sold$/i;
const TRUE_VALUE =
  /^(true|x|✓|✔️?|✅|y|j|1|yes|ja|oui|s[iíì]|wahr|vrai|vero|verdadero)$/i;
const QUANTITY = /^[x×]? ?(\d+)(?:[.,]00?)? ?[x×]?$/i;
const PLAYSET_SIZE = 4;

export function isTrueValue(text: string): boolean {
  return TRUE_VALUE.test(text);
}

/** Dex writes this type for a user's own list, whose cards may also be in the collection's rows. */
export function isCustomList(listType: string): boolean {
  return /^standard/i.test(listType);
}

/** Returns the number of Pokémon cards or products that the row says the user owns. */
export function parseOwnedQuantity(
  fields: RowFields,
  includesCustomLists: boolean,
): number {
  const { game, setName, listType, name } = fields;
  const otherGame = [game, setName].find(text => OTHER_GAME.test(text));
  if (otherGame) {
    throw new SkippedRowError('other_game', otherGame);
  }
  const count = Number(QUANTITY.exec(fields.quantity || '1')?.[1]);
  const quantity = isTrueValue(fields.isPlayset) ? count * PLAYSET_SIZE : count;
  const isWished =
    NOT_OWNED_LIST.test(listType) ||
    NOT_OWNED_LIST.test(game) ||
    (isTrueValue(listType) && !fields.quantity);
  if (
    quantity === 0 ||
    isWished ||
    (isCustomList(listType) && !includesCustomLists)
  ) {
    throw new SkippedRowError('not_owned', name);
  }
  if (Number.isNaN(quantity) || quantity > MAX_ITEM_QUANTITY) {
    throw new SkippedRowError('invalid_quantity', fields.quantity);
  }
  return quantity;
}
