import { FIELD_RULES } from '../types/fieldRules.generated';
import type { PriceQuote } from '../types/prices';
import type { ScannedCard, StackEntry } from '../types/scan';
import type { NewItem } from '../types/vault';
import { parseTier } from './grading';
import { toAmountEur, toCents } from './money';

/** The whole stack must fit one request to the vault. */
export const MAX_STACK_SIZE = FIELD_RULES.AddItemsDto.items.maxItems;

/** The entries that hold one card in the same language, finish and tier. */
export interface CardGroup {
  key: string;
  card: ScannedCard;
  entries: StackEntry[];
}

export interface StackSummary {
  cardCount: number;
  unpricedCount: number;
  /** Null if no card has a price. One estimated price makes it an estimate. */
  total: Pick<PriceQuote, 'valueEur' | 'estimateReason'> | null;
}

export function getCardKey({ refId, finish, tier }: ScannedCard): string {
  return [refId, finish, tier].join('|');
}

/** Groups duplicates in the order of their first scan. Entries with no card are left out. */
export function groupDuplicates(entries: readonly StackEntry[]): CardGroup[] {
  const groupsByKey = new Map<string, CardGroup>();
  for (const entry of entries) {
    const { card } = entry;
    if (card) {
      const key = getCardKey(card);
      const group = groupsByKey.get(key) ?? { key, card, entries: [] };
      group.entries.push(entry);
      groupsByKey.set(key, group);
    }
  }
  return [...groupsByKey.values()];
}

export function summarizeStack(entries: readonly StackEntry[]): StackSummary {
  const cards = entries.flatMap(entry => entry.card ?? []);
  const prices = cards.flatMap(card => card.price ?? []);
  const totalCents = prices.reduce(
    (sum, price) => sum + toCents(price.valueEur),
    0,
  );
  const total = {
    valueEur: toAmountEur(totalCents),
    estimateReason:
      prices.find(price => price.estimateReason)?.estimateReason ?? null,
  };
  return {
    cardCount: cards.length,
    unpricedCount: cards.length - prices.length,
    total: prices.length > 0 ? total : null,
  };
}

export function toNewItem(
  { card, entries }: CardGroup,
  acquiredAt: string,
): NewItem {
  return {
    entry: card.entry,
    fields: {
      ...parseTier(card.tier),
      finish: card.finish,
      quantity: entries.length,
      acquiredAt,
    },
  };
}

/** True if both are the same card of the same set, in any language. */
export function isSameCard(left: ScannedCard, right: ScannedCard): boolean {
  return left.printings.some(printing => printing.refId === right.refId);
}

/** Lists the candidates that a change of language would not reach from the entry's card. */
export function listAlternatives({
  card,
  candidates,
}: StackEntry): ScannedCard[] {
  return candidates.filter(candidate => !card || !isSameCard(card, candidate));
}

export function listEntryCards({
  card,
  candidates,
}: StackEntry): ScannedCard[] {
  return card ? [card, ...candidates] : candidates;
}

/** `priceDate` is the newest market day, if the app knows it. */
export function hasStalePrices(
  entry: StackEntry,
  priceDate: string | undefined,
): boolean {
  return (
    priceDate !== undefined &&
    entry.priceDate !== priceDate &&
    listEntryCards(entry).length > 0
  );
}
