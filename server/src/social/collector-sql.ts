// SQL fragments on a row of `profiles`. In each, parameter $1 is the viewer's profile id.
import {
  IS_BLOCKED_BY_VIEWER,
  IS_VISIBLE_TO_VIEWER,
} from '../follows/visibility';

function formatCollectorColumns(isVisible: string, isBlocked: string): string {
  return `
    handle,
    CASE WHEN ${isBlocked} THEN handle ELSE display_name END AS "displayName",
    CASE WHEN ${isVisible} THEN avatar_url END AS "avatarUrl",
    profiles.id = $1 AS "isSelf",
    ${isVisible} AS "isVisible",
    ${isBlocked} AS "isBlocked",
    (SELECT nullif(status, 'refused') FROM follows
     WHERE follower_id = $1 AND followee_id = profiles.id) AS "followStatus"`;
}

/** The SELECT list that gives a `Collector`. */
export const COLLECTOR_COLUMNS = formatCollectorColumns(
  IS_VISIBLE_TO_VIEWER,
  IS_BLOCKED_BY_VIEWER,
);

/** Selects the `Collector` with the id `idSql` if the viewer may see them, and evaluates that rule only once. */
export function formatVisibleCollectorQuery(idSql: string): string {
  return `SELECT ${formatCollectorColumns('true', 'false')} FROM profiles
    WHERE profiles.id = ${idSql} AND (${IS_VISIBLE_TO_VIEWER})`;
}

/** The condition that selects the members of each of the viewer's lists. */
export const LIST_CONDITIONS = {
  followers: `id IN (SELECT follower_id FROM follows WHERE followee_id = $1 AND status = 'accepted')`,
  following: `id IN (SELECT followee_id FROM follows WHERE follower_id = $1 AND status = 'accepted')`,
  requests: `id IN (SELECT follower_id FROM follows WHERE followee_id = $1 AND status = 'pending')
    AND NOT ${IS_BLOCKED_BY_VIEWER}`,
  blocks: IS_BLOCKED_BY_VIEWER,
};

export type ListName = keyof typeof LIST_CONDITIONS;
