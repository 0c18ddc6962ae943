// SQL conditions on a row of `profiles`. In each, parameter $1 is the viewer's profile id.

export const IS_BLOCKED_BY_VIEWER = `EXISTS (
  SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = profiles.id)`;

const IS_BLOCKING_VIEWER = `EXISTS (
  SELECT FROM blocks WHERE blocker_id = profiles.id AND blocked_id = $1)`;

const IS_FOLLOWED_BY_VIEWER = `EXISTS (
  SELECT FROM follows WHERE follower_id = $1 AND followee_id = profiles.id AND status = 'accepted')`;

/** The only rule for who may see a profile's posts, images and vault value. */
export const IS_VISIBLE_TO_VIEWER = `(
  profiles.id = $1 OR (
    (NOT profiles.is_private OR ${IS_FOLLOWED_BY_VIEWER})
    AND NOT ${IS_BLOCKED_BY_VIEWER}
    AND NOT ${IS_BLOCKING_VIEWER}))`;
