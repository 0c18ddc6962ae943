import { Injectable } from '@nestjs/common';
import type { CardSet } from '../catalog/card-set.entity';
import { CatalogService } from '../catalog/catalog.service';
import { groupBy } from '../common/collections';
import { Database } from '../database/database';
import { RevisionCache } from '../revisions/revision-cache';
import { RevisionService } from '../revisions/revision.service';
import type { CatalogSnapshot, SnapshotCard } from './catalog-snapshot';

/** Bounds the time for which parsing rows blocks the event loop. */
const CARD_BATCH_SIZE = 2000;

type CardRow = Omit<SnapshotCard, 'set'>;

/** Returns a function that maps equal strings to one instance, so that they are stored once. */
function createStringInterner(): (text: string) => string {
  const instances = new Map<string, string>();
  return text => {
    const instance = instances.get(text) ?? text;
    instances.set(instance, instance);
    return instance;
  };
}

@Injectable()
export class CatalogSnapshotService {
  private readonly cache = new RevisionCache(() => this.loadSnapshot());

  constructor(
    private readonly database: Database,
    private readonly revisions: RevisionService,
    private readonly catalog: CatalogService,
  ) {}

  /** Returns the same object until a load, by any process, changes the catalog. */
  async getSnapshot(): Promise<CatalogSnapshot> {
    const { catalogRevision } = await this.revisions.getRevisions();
    return this.cache.getValue(catalogRevision);
  }

  private loadSnapshot(): Promise<CatalogSnapshot> {
    return this.database.runInTransaction(async () => {
      const sets = await this.catalog.listSets();
      const cardsByMarketKey = await this.loadCards(sets);
      const markets = await this.catalog.listMarkets();
      return {
        sets,
        cardsByMarketKey,
        marketsByKey: groupBy(markets, market => market.marketKey),
        sealedProducts: await this.catalog.listSealedProducts(),
      };
    }, 'REPEATABLE READ');
  }

  private async loadCards(
    sets: CardSet[],
  ): Promise<Map<string, SnapshotCard[]>> {
    const setsById = new Map(
      sets.map(set => [`${set.language}:${set.id}`, set]),
    );
    const internString = createStringInterner();
    const cardsByMarketKey = new Map<string, SnapshotCard[]>();
    let rows: CardRow[] = [];
    do {
      rows = await this.queryCardsAfter(rows.at(-1)?.refId ?? '');
      for (const row of rows) {
        const card: SnapshotCard = {
          refId: row.refId,
          marketKey: internString(row.marketKey),
          language: row.language,
          set: setsById.get(`${row.language}:${row.setId}`),
          setId: internString(row.setId),
          setName: internString(row.setName),
          setOfficialCount: row.setOfficialCount,
          number: internString(row.number),
          name: internString(row.name),
          rarity: row.rarity && internString(row.rarity),
          illustrator: row.illustrator && internString(row.illustrator),
          hp: row.hp,
          dexIds: row.dexIds,
        };
        const printings = cardsByMarketKey.get(card.marketKey) ?? [];
        cardsByMarketKey.set(card.marketKey, printings.concat(card));
      }
    } while (rows.length === CARD_BATCH_SIZE);
    return cardsByMarketKey;
  }

  private queryCardsAfter(refId: string): Promise<CardRow[]> {
    return this.database.query(
      `SELECT ref_id AS "refId", market_key AS "marketKey", language, set_id AS "setId",
         set_name AS "setName", set_official_count AS "setOfficialCount", number, name, rarity,
         illustrator, hp, dex_ids AS "dexIds"
       FROM cards WHERE ref_id > $1 ORDER BY ref_id LIMIT ${CARD_BATCH_SIZE}`,
      [refId],
    );
  }
}
