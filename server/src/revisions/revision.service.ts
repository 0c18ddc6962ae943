import { Injectable } from '@nestjs/common';
import type { EpochDay } from '../common/calendar';
import { Database } from '../database/database';

/** A load raises a revision in its own transaction. Both are 0 before the first load. */
export interface Revisions {
  /** Increases with any change to the catalog, its images included. */
  catalogRevision: number;
  /** Increases with any change to the price series of an existing card or product. */
  priceRevision: number;
  newestMarketDay: EpochDay | null;
}

/** Selects one row of {@link Revisions}. */
export const REVISIONS_QUERY = `
  SELECT (SELECT coalesce(max(revision), 0) FROM catalog_revisions) AS "catalogRevision",
    (SELECT coalesce(max(revision), 0) FROM price_revisions) AS "priceRevision",
    (SELECT newest_market_date - DATE 'epoch' FROM price_revisions ORDER BY revision DESC LIMIT 1)
      AS "newestMarketDay"`;

export interface UserRevisions extends Revisions {
  /** Changes with the user's items and with each refresh of their figures. Null before the first refresh. */
  itemsVersion: string | null;
}

/** Selects the {@link UserRevisions} of a row of `profiles`. */
export const USER_REVISIONS_QUERY = `${REVISIONS_QUERY},
  (SELECT items_version FROM vault_caches WHERE owner_id = profiles.id) AS "itemsVersion"`;

@Injectable()
export class RevisionService {
  private readonly readRevisions = this.database.createBatchedReader(
    async (keys: readonly 'current'[]) => {
      const [revisions] = await this.database.query<Revisions>(REVISIONS_QUERY);
      return keys.map(() => revisions);
    },
  );

  constructor(private readonly database: Database) {}

  getRevisions(): Promise<Revisions> {
    return this.readRevisions('current');
  }
}
