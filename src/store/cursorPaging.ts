export type Cursor = string | null;

/** The `infiniteQueryOptions` of an endpoint whose pages have a `nextCursor`. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: Cursor }): Cursor => page.nextCursor,
};
