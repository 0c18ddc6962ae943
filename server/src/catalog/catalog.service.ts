import path from 'node:path';
import { Inject, Injectable } from '@nestjs/common';
import { SETTINGS, type Settings } from '../config/settings';
import { Database } from '../database/database';
import { formatKeyArray } from '../database/prepared-statements';
import { RevisionLruCache } from '../revisions/revision-lru-cache';
import { type Revisions, RevisionService } from '../revisions/revision.service';
import { CardSet } from './card-set.entity';
import type { Card } from './card.entity';
import { type CatalogEntryRow, toCatalogEntry } from './catalog-entry';
import type { CardLanguage, CatalogEntry } from './catalog-entry.dto';
import { CARD_LANGUAGES } from './catalog-entry.dto';
import { CATALOG_IMAGE_DIRECTORY } from './catalog-image.entity';
import { Market } from './market.entity';
import { getMarketKey, isWesternLanguage, splitRefId } from './ref-id';
import { SealedProduct } from './sealed-product.entity';

// About 25 MB.
const MAX_CACHED_ENTRY_COUNT = 40_000;

export type CatalogCard = Omit<
  Card,
  'variants' | 'cardmarketId' | 'tcgplayerId'
>;

export interface CardPrinting {
  refId: string;
  language: CardLanguage;
  /** The catalog lacks this printing, so it shows the English card's text. */
  isDerived: boolean;
}

export interface ReferenceImage {
  refId: string;
  /** Changes when the image's content does. */
  fileName: string;
  absolutePath: string;
}

// A western printing that the catalog lacks falls back to the English row, whose refId is the
// market key. An image falls back to English, then to another western language.
const ENTRIES_QUERY = `
  SELECT requested.ref_id AS "refId", entry.*, image.*,
    coalesce(card_sets.abbreviation, entry."setId") AS "setCode",
    coalesce(card_sets.name, entry.set_name) AS "setName",
    to_json(ARRAY(
      SELECT finish FROM markets
      WHERE market_key = requested.market_key AND finish <> '' ORDER BY finish_index
    )) AS finishes
  FROM unnest(${formatKeyArray(1)}, ${formatKeyArray(2)}) AS requested (ref_id, market_key)
  CROSS JOIN LATERAL (
    (SELECT 'card' AS "refType", name, set_id AS "setId", set_name, language AS set_language,
       set_official_count AS "setOfficialCount", number, rarity,
       split_part(requested.ref_id, ':', 1) AS language, NULL AS "productType"
     FROM cards WHERE ref_id = coalesce(
       (SELECT ref_id FROM cards WHERE ref_id = requested.ref_id), requested.market_key))
    UNION ALL
    SELECT 'sealed', name, set_id, NULL, set_language, NULL, NULL, NULL, language, product_type
    FROM sealed_products WHERE ref_id = requested.ref_id
  ) AS entry
  LEFT JOIN card_sets ON (card_sets.language, card_sets.id) = (entry.set_language, entry."setId")
  LEFT JOIN LATERAL (
    SELECT file_name AS "fileName", thumbnail_file_name AS "thumbnailFileName"
    FROM catalog_images WHERE market_key = requested.market_key
    ORDER BY ref_id <> requested.ref_id, ref_id <> market_key, ref_id LIMIT 1
  ) AS image ON true`;

@Injectable()
export class CatalogService {
  private readonly entries = new RevisionLruCache({
    maxSize: MAX_CACHED_ENTRY_COUNT,
    getKey: (refId: string) => refId,
    loadValues: refIds => this.queryEntries(refIds),
  });

  constructor(
    private readonly database: Database,
    private readonly revisions: RevisionService,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Returns entries by refId, derived western printings included. Unknown refIds are absent. */
  async getEntries(
    refIds: readonly string[],
    knownRevisions?: Revisions,
  ): Promise<Map<string, CatalogEntry>> {
    if (refIds.length === 0) {
      return new Map();
    }
    const { catalogRevision } =
      knownRevisions ?? (await this.revisions.getRevisions());
    const entries = await this.entries.getValues(
      [...new Set(refIds)],
      catalogRevision,
    );
    return new Map(
      entries
        .filter(entry => entry !== undefined)
        .map(entry => [entry.refId, entry]),
    );
  }

  async findEntry(
    refId: string,
    knownRevisions?: Revisions,
  ): Promise<CatalogEntry | undefined> {
    return (await this.getEntries([refId], knownRevisions)).get(refId);
  }

  /** Lists the languages in which the card `refId` can be shown and owned. */
  async listPrintings(refId: string): Promise<CardPrinting[]> {
    const rows = await this.database.query<{ language: CardLanguage }>(
      'SELECT language FROM cards WHERE market_key = $1',
      [getMarketKey(refId)],
    );
    const languages = new Set(rows.map(row => row.language));
    return CARD_LANGUAGES.filter(
      language =>
        languages.has(language) ||
        (languages.has('en') && isWesternLanguage(language)),
    ).map(language => ({
      refId: `${language}:${splitRefId(refId).id}`,
      language,
      isDerived: !languages.has(language),
    }));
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

  listSealedProducts(): Promise<SealedProduct[]> {
    return this.database.query(
      `SELECT ${this.database.getSelectList(SealedProduct)} FROM sealed_products ORDER BY ref_id`,
    );
  }

  /** Lists every finish with its product ids. A card's default finish comes first. */
  listMarkets(): Promise<Market[]> {
    return this.database.query(
      `SELECT ${this.database.getSelectList(Market)} FROM markets ORDER BY market_key, finish_index`,
    );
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

  private async queryEntries(
    refIds: string[],
  ): Promise<(CatalogEntry | undefined)[]> {
    const rows = await this.database.query<CatalogEntryRow>(ENTRIES_QUERY, [
      refIds,
      refIds.map(getMarketKey),
    ]);
    const entries = new Map(rows.map(row => [row.refId, toCatalogEntry(row)]));
    return refIds.map(refId => entries.get(refId));
  }
}
