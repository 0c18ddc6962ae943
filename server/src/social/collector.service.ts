import { Injectable } from '@nestjs/common';
import { NotFoundError } from '../common/api-error';
import { formatEuros } from '../common/money';
import { type Page, toPage } from '../common/page';
import { Database } from '../database/database';
import {
  IS_BLOCKED_BY_VIEWER,
  IS_VISIBLE_TO_VIEWER,
} from '../follows/visibility';
import type { Profile } from '../profiles/profile.entity';
import { ValuationService } from '../valuation/valuation.service';
import {
  COLLECTOR_COLUMNS,
  LIST_CONDITIONS,
  type ListName,
} from './collector-sql';
import type { Collector, CollectorProfileDto } from './collector.dto';

const PAGE_SIZE = 50;
const MAX_SEARCH_RESULT_COUNT = 20;
const MAX_SUGGESTION_COUNT = 10;
const MAX_CANDIDATE_COUNT = 200;

type ProfileRow = Omit<
  CollectorProfileDto,
  'followRequestCount' | 'vaultValueEur'
> &
  Pick<Profile, 'id' | 'timezone' | 'showVaultValue'>;

/** Reads profiles as the user `viewerId` may see them. */
@Injectable()
export class CollectorService {
  constructor(
    private readonly database: Database,
    private readonly valuation: ValuationService,
  ) {}

  async getProfile(
    viewerId: string,
    handle: string,
  ): Promise<CollectorProfileDto> {
    const [row] = await this.database.query<ProfileRow>(
      `SELECT ${COLLECTOR_COLUMNS}, bio, id, timezone, show_vault_value AS "showVaultValue",
         (SELECT count(*) FROM follows
          WHERE followee_id = profiles.id AND status = 'accepted') AS "followerCount",
         (SELECT count(*) FROM follows
          WHERE follower_id = profiles.id AND status = 'accepted') AS "followingCount"
       FROM profiles WHERE handle = $2`,
      [viewerId, handle],
    );
    if (!row) {
      throw new NotFoundError('Profile', handle);
    }
    const { id, timezone, showVaultValue, ...collector } = row;
    return {
      ...collector,
      bio: collector.isBlocked ? '' : collector.bio,
      followRequestCount: collector.isSelf ? await this.countRequests(id) : 0,
      vaultValueEur:
        collector.isVisible && showVaultValue
          ? formatEuros(await this.valuation.getTotalCents({ id, timezone }))
          : null,
    };
  }

  async listCollectors(
    viewerId: string,
    listName: ListName,
    cursor: string = '',
  ): Promise<Page<Collector>> {
    const collectors = await this.database.query<Collector>(
      `SELECT ${COLLECTOR_COLUMNS} FROM profiles
       WHERE ${LIST_CONDITIONS[listName]} AND handle > $2 ORDER BY handle LIMIT $3`,
      [viewerId, cursor, PAGE_SIZE + 1],
    );
    return toPage(collectors, PAGE_SIZE, collector => collector.handle);
  }

  searchCollectors(viewerId: string, query: string): Promise<Collector[]> {
    // "~" sorts after every character of a handle.
    return this.database.query(
      `SELECT ${COLLECTOR_COLUMNS} FROM profiles
       WHERE handle >= $2 AND handle < $2 || '~' AND NOT ${IS_BLOCKED_BY_VIEWER}
       ORDER BY handle LIMIT $3`,
      [viewerId, query.replace(/^@(?=.)/, ''), MAX_SEARCH_RESULT_COUNT],
    );
  }

  /** Lists public profiles that the viewer could follow, the most recent posters first. */
  listSuggestions(viewerId: string): Promise<Collector[]> {
    return this.database.query(
      `WITH candidates AS (
         (SELECT author_id AS id, sequence FROM posts ORDER BY sequence DESC LIMIT $2)
         UNION ALL
         (SELECT id, 0 FROM profiles WHERE NOT is_private LIMIT $2)
       )
       SELECT ${COLLECTOR_COLUMNS}
       FROM (SELECT id, max(sequence) AS sequence FROM candidates GROUP BY id) AS newest
       JOIN profiles USING (id)
       WHERE id <> $1 AND ${IS_VISIBLE_TO_VIEWER}
         AND id NOT IN (SELECT followee_id FROM follows WHERE follower_id = $1)
       ORDER BY sequence DESC, handle LIMIT $3`,
      [viewerId, MAX_CANDIDATE_COUNT, MAX_SUGGESTION_COUNT],
    );
  }

  private async countRequests(profileId: string): Promise<number> {
    const [{ count }] = await this.database.query<{ count: number }>(
      `SELECT count(*) FROM profiles WHERE ${LIST_CONDITIONS.requests}`,
      [profileId],
    );
    return count;
  }
}
