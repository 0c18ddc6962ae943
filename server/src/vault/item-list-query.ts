import { foldText } from '../catalog/fold-text';
import {
  isWesternLanguage,
  splitRefId,
  WESTERN_LANGUAGES,
} from '../catalog/ref-id';
import { formatLimit } from '../database/prepared-statements';
import type { ItemListQueryDto } from './item-request.dto';

const SORT_EXPRESSIONS = {
  value: 'coalesce(value_cents, sale_price_cents * quantity)',
  change: 'profit_cents',
  added: 'sequence',
};

const FLAG_CONDITIONS = [
  ['graded', 'grader IS NOT NULL'],
  ['sealed', "ref_type = 'sealed'"],
  ['unpriced', "state = 'owned' AND value_cents IS NULL"],
  ['estimated', "state <> 'opened' AND is_estimated"],
] as const;

/** A row's position in the sort order. */
export interface SortPosition {
  sortKey: number;
  sequence: number;
}

export function formatCursor({ sortKey, sequence }: SortPosition): string {
  return `${sortKey}_${sequence}`;
}

/** Returns `refId` in every language that shares its market. */
function listMarketRefIds(refId: string): string[] {
  const { prefix, id } = splitRefId(refId);
  return isWesternLanguage(prefix)
    ? WESTERN_LANGUAGES.map(language => `${language}:${id}`)
    : [refId];
}

/** Builds the query for one page and one more row. Its rows are `selectList` and a `SortPosition`. */
export function buildItemListQuery(
  ownerId: string,
  query: ItemListQueryDto,
  selectList: string,
): { sql: string; parameters: unknown[] } {
  const parameters: unknown[] = [];
  const addParameter = (value: unknown): string => `$${parameters.push(value)}`;
  const isDescending = query.order === 'desc';
  // An item without the figure sorts last in both directions.
  const missingKey = isDescending
    ? Number.MIN_SAFE_INTEGER
    : Number.MAX_SAFE_INTEGER;
  const sortKey = `coalesce(${SORT_EXPRESSIONS[query.sort]}, ${missingKey})`;

  const conditions = [
    `owner_id = ${addParameter(ownerId)}`,
    query.sold ? "state = 'sold'" : "state IN ('owned', 'opened')",
  ];
  for (const [flag, condition] of FLAG_CONDITIONS) {
    if (query[flag]) {
      conditions.push(condition);
    }
  }
  if (query.setId) {
    conditions.push(`set_key = ${addParameter(query.setId)}`);
  }
  if (query.refId) {
    conditions.push(
      `ref_id = ANY(${addParameter(listMarketRefIds(query.refId))})`,
    );
  }
  for (const word of query.q ? foldText(query.q).split(' ') : []) {
    conditions.push(`strpos(search_text, ${addParameter(word)}) > 0`);
  }
  if (query.cursor) {
    const position = query.cursor.split('_').map(addParameter).join(', ');
    const operator = isDescending ? '<' : '>';
    conditions.push(`(${sortKey}, sequence) ${operator} (${position})`);
  }

  // The inner query sorts narrow rows. Only the rows of the page are read in full, by their
  // `ctid`, which needs no index and is stable within one statement.
  const order = `${sortKey} ${query.order}, sequence ${query.order}`;
  const sql = `
    SELECT ${selectList}, ${sortKey} AS "sortKey", sequence FROM vault_items
    WHERE ctid = ANY(ARRAY(
      SELECT ctid FROM vault_items WHERE ${conditions.join(' AND ')}
      ORDER BY ${order} LIMIT ${formatLimit(parameters.push(query.limit + 1))}
    ))
    ORDER BY ${order}`;
  return { sql, parameters };
}
