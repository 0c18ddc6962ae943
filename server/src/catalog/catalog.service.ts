import path from 'node:path';
import { Inject, Injectable } from '@nestjs/common';
import { SETTINGS, type Settings } from '../config/settings';
import { Database } from '../database/database';
import { RevisionCache } from '../revisions/revision-cache';
import { type Revisions, RevisionService } from '../revisions/revision.service';
import { CardSet } from './card-set.entity';
import type { Card } from './card.entity';
import { findCatalogEntry } from './catalog-entry';
import type { CatalogEntry } from './catalog-entry.dto';
import { CATALOG_IMAGE_DIRECTORY } from './catalog-image.entity';
import type { CatalogSnapshot, CatalogSubset } from './catalog-snapshot';
import { getMarketKey } from './ref-id';
import { queryCatalogSubset } from './subset-query';

export type CatalogCard = Omit<
  Card,
  'variants' | 'cardmarketId' | 'tcgplayerId'
>;

export interface ReferenceImage {
  refId: string;
  /** Changes when the image's content does. */
  fileName: string;
  absolutePath: string;
}

@Injectable()
export class CatalogService {
  private readonly snapshot = new RevisionCache(() => this.loadSnapshot());

  constructor(
    private readonly database: Database,
    private readonly revisions: RevisionService,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Returns the same object until a load, by any process, changes the catalog. */
  async getSnapshot(): Promise<CatalogSnapshot> {
    const { catalogRevision } = await this.revisions.getRevisions();
    return this.snapshot.getValue(catalogRevision);
  }

  /**
   * Returns the snapshot if it is current. Otherwise it reads only `refIds`, so that no request waits
   * for the whole catalog and no operator command loads it. The search index keeps it loaded.
   */
  async getSubset(
    refIds: readonly string[],
    knownRevisions?: Revisions,
  ): Promise<CatalogSubset> {
    const { catalogRevision } =
      knownRevisions ?? (await this.revisions.getRevisions());
    return (
      this.snapshot.findLoadedValue(catalogRevision) ??
      queryCatalogSubset(this.database, [...new Set(refIds.map(getMarketKey))])
    );
  }

  /** Returns entries by refId, derived western printings included. Unknown refIds are absent. */
  async getEntries(
    refIds: readonly string[],
    knownRevisions?: Revisions,
  ): Promise<Map<string, CatalogEntry>> {
    const subset = await this.getSubset(refIds, knownRevisions);
    const entries = new Map<string, CatalogEntry>();
    for (const refId of refIds) {
      const entry = findCatalogEntry(subset, refId);
      if (entry) {
        entries.set(refId, entry);
      }
    }
    return entries;
  }

  async findEntry(refId: string): Promise<CatalogEntry | undefined> {
    return findCatalogEntry(await this.getSubset([refId]), refId);
  }

  /** Lists the market key of every card, in the order of `listCards`. */
  async listCardKeys(): Promise<string[]> {
    const rows = await this.database.query<{ marketKey: string }>(
      'SELECT market_key AS "marketKey" FROM cards GROUP BY market_key ORDER BY min(ref_id)',
    );
    return rows.map(row => row.marketKey);
  }

  /** Lists every printing in the catalog, or those of `marketKeys`. Derived printings are not listed. */
  listCards(marketKeys?: readonly string[]): Promise<CatalogCard[]> {
    return this.database.query(
      `SELECT ref_id AS "refId", market_key AS "marketKey", language, set_id AS "setId",
         set_name AS "setName", set_official_count AS "setOfficialCount", number, name, rarity,
         category, illustrator, hp, regulation_mark AS "regulationMark", dex_ids AS "dexIds",
         attacks, abilities
       FROM cards WHERE $1::text[] IS NULL OR market_key = ANY($1) ORDER BY ref_id`,
      [marketKeys],
    );
  }

  listSets(): Promise<CardSet[]> {
    return this.database.query(
      `SELECT ${this.database.getSelectList(CardSet)} FROM card_sets ORDER BY language, id`,
    );
  }

  async listSealedRefIds(): Promise<string[]> {
    const rows = await this.database.query<{ refId: string }>(
      'SELECT ref_id AS "refId" FROM sealed_products ORDER BY ref_id',
    );
    return rows.map(row => row.refId);
  }

  async listReferenceImages(): Promise<ReferenceImage[]> {
    const rows = await this.database.query<{ refId: string; fileName: string }>(
      `SELECT ref_id AS "refId", file_name AS "fileName" FROM catalog_images
       WHERE market_key IN (SELECT market_key FROM cards) ORDER BY ref_id`,
    );
    const directory = path.join(
      this.settings.MEDIA_DIR,
      CATALOG_IMAGE_DIRECTORY,
    );
    return rows.map(row => ({
      ...row,
      absolutePath: path.join(directory, row.fileName),
    }));
  }

  private loadSnapshot(): Promise<CatalogSnapshot> {
    return this.database.runInTransaction(async () => {
      const sets = await this.listSets();
      const marketKeys = [
        ...(await this.listCardKeys()),
        ...(await this.listSealedRefIds()),
      ];
      const subset = await queryCatalogSubset(this.database, marketKeys, sets);
      return { sets, ...subset };
    }, 'REPEATABLE READ');
  }
}
