import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { CatalogService } from '../catalog/catalog.service';
import { toCalendarDate } from '../common/calendar';
import { Clock } from '../common/clock';
import { toPage } from '../common/page';
import { Database } from '../database/database';
import { assertValidItem, createItem } from '../valuation/item-rules';
import { ItemStore } from '../valuation/item-store';
import { ItemValuer } from '../valuation/item-valuer';
import {
  VaultCacheService,
  type VaultOwner,
} from '../valuation/vault-cache.service';
import type { ItemFields } from '../valuation/vault-item.entity';
import { getItemHistory } from './item-history';
import {
  buildItemListQuery,
  formatCursor,
  type SortPosition,
} from './item-list-query';
import { toItemDto, toItemValueDto, toOptionalCents } from './item-mapper';
import type { ItemListQueryDto, PreviewQueryDto } from './item-request.dto';
import type {
  ItemHistoryDto,
  ItemPreviewDto,
  VaultItemPageDto,
  VaultSetsDto,
} from './item.dto';

@Injectable()
export class ItemReadService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly catalog: CatalogService,
    private readonly items: ItemStore,
    private readonly valuer: ItemValuer,
    private readonly caches: VaultCacheService,
  ) {}

  async listItems(
    owner: VaultOwner,
    query: ItemListQueryDto,
  ): Promise<VaultItemPageDto> {
    const context = await this.caches.refreshVault(owner);
    const { sql, parameters } = buildItemListQuery(
      owner.id,
      query,
      this.items.selectList,
    );
    const rows = await this.database.query<ItemFields & SortPosition>(
      sql,
      parameters,
    );
    const page = toPage(rows, query.limit, formatCursor);
    const valuedItems = await this.valuer.valueItems(page.items, context);
    return { ...page, items: valuedItems.map(toItemDto) };
  }

  /** A set that is owned in several languages takes its most frequent name. */
  async listSets(owner: VaultOwner): Promise<VaultSetsDto> {
    await this.caches.refreshVault(owner);
    const sets = await this.database.query<VaultSetsDto['sets'][number]>(
      `SELECT set_key AS "setId", sum(unit_count)::integer AS "unitCount",
         (array_agg(coalesce(set_name, set_key) ORDER BY unit_count DESC, set_name))[1] AS "setName"
       FROM (
         SELECT set_key, set_name,
           coalesce(sum(quantity) FILTER (WHERE state = 'owned'), 0) AS unit_count
         FROM vault_items WHERE owner_id = $1 AND state <> 'deleted' AND set_key IS NOT NULL
         GROUP BY set_key, set_name
       ) AS names
       GROUP BY set_key`,
      [owner.id],
    );
    sets.sort((left, right) => left.setName.localeCompare(right.setName, 'en'));
    return { sets };
  }

  async getItemHistory(owner: VaultOwner, id: string): Promise<ItemHistoryDto> {
    const item = await this.items.getItem(owner.id, id);
    const context = await this.caches.refreshVault(owner);
    const [valuedItem] = await this.valuer.valueItems([item], context);
    return getItemHistory(valuedItem, context.day);
  }

  /** Values an item that is not stored, exactly as it would be valued once stored. */
  async previewItem(
    owner: VaultOwner,
    query: PreviewQueryDto,
  ): Promise<ItemPreviewDto> {
    const context = await this.caches.refreshVault(owner);
    const today = toCalendarDate(context.day);
    const entry = await this.catalog.findEntry(query.refId);
    const input = {
      ...query,
      acquiredAt: query.acquiredAt ?? today,
      purchasePriceCents: toOptionalCents(query.purchasePriceEur),
    };
    const item = createItem(input, entry, {
      id: randomUUID(),
      ownerId: owner.id,
      createdAt: this.clock.now(),
    });
    if (query.disposedAt || query.salePriceEur) {
      item.state = 'sold';
      item.disposedAt = query.disposedAt ?? today;
      item.salePriceCents = toOptionalCents(query.salePriceEur);
    }
    assertValidItem(item, today);
    const [valuedItem] = await this.valuer.valueItems([item], context);
    return toItemValueDto(valuedItem);
  }
}
