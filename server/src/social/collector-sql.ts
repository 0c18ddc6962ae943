// SQL fragments on a row of `profiles`. In each, parameter $1 is the viewer's profile id.
import {
  IS_BLOCKED_BY_VIEWER,
  IS_VISIBLE_TO_VIEWER,
} from '../follows/visibility';

/** The SELECT list that gives a `Collector`. */
export const COLLECTOR_COLUMNS = `
  handle,
  CASE WHEN ${IS_BLOCKED_BY_VIEWER} THEN handle ELSE display_name END AS "displayName",
  CASE WHEN ${IS_VISIBLE_TO_VIEWER} THEN avatar_url END AS "avatarUrl",
  profiles.id = $1 AS "isSelf",
  ${IS_VISIBLE_TO_VIEWER} AS "isVisible",
  ${IS_BLOCKED_BY_VIEWER} AS "isBlocked",
  (SELECT nullif(status, 'refused') FROM follows
   WHERE follower_id = $1 AND followee_id = profiles.id) AS "followStatus"`;

/** The condition that selects the members of each of the viewer's lists. */
export const LIST_CONDITIONS = {
  followers: `id IN (SELECT follower_id FROM follows WHERE followee_id = $1 AND status = 'accepted')`,
  following: `id IN (SELECT followee_id FROM follows WHERE follower_id = $1 AND status = 'accepted')`,
  requests: `id IN (SELECT follower_id FROM follows WHERE followee_id = $1 AND status = 'pending')
    AND NOT ${IS_BLOCKED_BY_VIEWER}`,
  blocks: IS_BLOCKED_BY_VIEWER,
};

export type ListName = keyof typeof LIST_CONDITIONS;
