export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** `rows` comes from a query limited to `pageSize + 1`: the extra row shows that a next page exists. */
export function toPage<Row>(
  rows: Row[],
  pageSize: number,
  getCursor: (row: Row) => string,
): Page<Row> {
  return {
    items: rows.slice(0, pageSize),
    nextCursor: rows.length > pageSize ? getCursor(rows[pageSize - 1]) : null,
  };
}
