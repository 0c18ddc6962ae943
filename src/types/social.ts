import type { Schemas } from './api';

export type Collector = Schemas['CollectorDto'];
export type CollectorProfile = Schemas['CollectorProfileDto'];
export type Post = Schemas['PostDto'];

/** The user's own lists, named as in their paths. */
export type CollectorListName =
  'followers' | 'following' | 'follow-requests' | 'blocks';
