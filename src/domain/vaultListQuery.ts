import type {
  ItemLabel,
  VaultFlag,
  VaultItem,
  VaultListQuery,
  VaultWrite,
} from '../types/vault';
import { getWriteLabels } from './vaultWrites';

// These functions answer a query of `GET /vault/items` from items on the device. They only compare
// the server's figures.

const FLAG_PREDICATES: Record<VaultFlag, (item: VaultItem) => boolean> = {
  graded: item => item.grader !== null,
  sealed: item => item.refType === 'sealed',
  unpriced: item => item.state === 'owned' && item.valueEur === null,
  estimated: item => item.state !== 'opened' && item.isEstimated,
  sold: item => item.state === 'sold',
};
const FLAGS = Object.keys(FLAG_PREDICATES) as VaultFlag[];

// Each keystroke searches thousands of items.
const searchTexts = new WeakMap<ItemLabel, string>();

/** Splits `text` into words without case, accents or apostrophes. Upper case turns ß into SS. */
function listSearchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .normalize('NFC')
    .toUpperCase()
    .replace(/Æ/g, 'AE')
    .replace(/Œ/g, 'OE')
    .replace(/♀/g, ' F ')
    .replace(/♂/g, ' M ')
    .split(/[^\p{L}\p{N}]+/u);
}

function getSearchText(item: ItemLabel & Partial<VaultItem>): string {
  const { name, setName, setCode, printedNumber } = item.entry;
  const fields = [
    name,
    setName,
    setCode,
    printedNumber,
    item.note,
    item.grader,
    item.grade,
  ];
  const text =
    searchTexts.get(item) ?? listSearchWords(fields.join(' ')).join(' ');
  searchTexts.set(item, text);
  return text;
}

function hasEveryWord(item: ItemLabel, words: string[]): boolean {
  return words.every(word => getSearchText(item).includes(word));
}

/** True if a search for `text` finds an item that `write` adds or changes. */
export function isWriteFound(write: VaultWrite, text: string): boolean {
  const words = listSearchWords(text);
  return getWriteLabels(write).some(label => hasEveryWord(label, words));
}

/** Returns the item's `setId` as `GET /vault/sets` gives it. */
function getSetId({ entry }: VaultItem): string | null {
  return entry.language === 'ja' ? `ja:${entry.setId}` : entry.setId;
}

function getSortKey(
  item: VaultItem,
  sort: VaultListQuery['sort'],
): number | null {
  if (sort === 'added') {
    return Date.parse(item.createdAt);
  }
  const amountEur =
    sort === 'change' ? item.profitEur : (item.valueEur ?? item.proceedsEur);
  return amountEur === null ? null : Number(amountEur);
}

/** An item without the figure sorts last in both directions. */
function sortItems(
  items: VaultItem[],
  { sort, order }: VaultListQuery,
): VaultItem[] {
  const sign = order === 'asc' ? 1 : -1;
  return items
    .map(item => {
      const sortKey = getSortKey(item, sort);
      const rank = sortKey === null ? Number.MAX_SAFE_INTEGER : sign * sortKey;
      return { item, rank, tieRank: sign * Date.parse(item.createdAt) };
    })
    .sort(
      (left, right) => left.rank - right.rank || left.tieRank - right.tieRank,
    )
    .map(({ item }) => item);
}

export function queryItems(
  items: readonly VaultItem[],
  query: Omit<VaultListQuery, 'refId' | 'limit'>,
): VaultItem[] {
  const flags = FLAGS.filter(flag => query[flag]);
  const words = listSearchWords(query.q ?? '');
  const matches = items.filter(
    item =>
      (query.sold || item.state !== 'sold') &&
      flags.every(flag => FLAG_PREDICATES[flag](item)) &&
      (!query.setId || getSetId(item) === query.setId) &&
      (!query.q || hasEveryWord(item, words)),
  );
  return sortItems(matches, query);
}
