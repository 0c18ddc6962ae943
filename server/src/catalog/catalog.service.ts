import path from 'node:path';
import { Inject, Injectable } from '@nestjs/common';
import { SETTINGS, type Settings } from '../config/settings';
import { Database } from '../database/database';
import { formatKeyArray } from '../database/prepared-statements';
import { CardSet } from './card-set.entity';
import type { Card } from './card.entity';
import { type CatalogEntryRow, toCatalogEntry } from './catalog-entry';
import type { CardLanguage, CatalogEntry } from './catalog-entry.dto';
import { CARD_LANGUAGES } from './catalog-entry.dto';
import { CATALOG_IMAGE_DIRECTORY } from './catalog-image.entity';
import { Market } from './market.entity';
import { getMarketKey, isWesternLanguage, splitRefId } from './ref-id';
import { SealedProduct } from './sealed-product.entity';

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
  constructor(
    private readonly database: Database,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Increases with each load that changes the catalog. It is 0 before the first. */
  async getRevision(): Promise<number> {
    const [{ revision }] = await this.database.query<{ revision: number }>(
      'SELECT coalesce(max(revision), 0) AS revision FROM catalog_revisions',
    );
    return revision;
  }

  /** Returns entries by refId, derived western printings included. Unknown refIds are absent. */
  async getEntries(
    refIds: readonly string[],
  ): Promise<Map<string, CatalogEntry>> {
    const uniqueRefIds = [...new Set(refIds)];
    const rows = await this.database.query<CatalogEntryRow>(ENTRIES_QUERY, [
      uniqueRefIds,
      uniqueRefIds.map(getMarketKey),
    ]);
    return new Map(rows.map(row => [row.refId, toCatalogEntry(row)]));
  }

  async findEntry(refId: string): Promise<CatalogEntry | undefined> {
    return (await this.getEntries([refId])).get(refId);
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

  /** Lists every printing in the catalog. Derived printings are not listed. */
  listCards(): Promise<CatalogCard[]> {
    return this.database.query(
      `SELECT ref_id AS "refId", market_key AS "marketKey", language, set_id AS "setId",
         set_name AS "setName", set_official_count AS "setOfficialCount", number, name, rarity,
         category, illustrator, hp, regulation_mark AS "regulationMark", dex_ids AS "dexIds",
         attacks, abilities
       FROM cards ORDER BY ref_id`,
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
}
