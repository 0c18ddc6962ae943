import { Injectable } from '@nestjs/common';
import { type Cents, formatEuros } from '../common/money';
import { toPercent } from '../common/percent';
import { Database } from '../database/database';
import { formatLimit } from '../database/prepared-statements';
import { ItemStore } from '../valuation/item-store';
import { getPeriodMove } from '../valuation/item-value';
import { ItemValuer } from '../valuation/item-valuer';
import {
  PERIOD_DAY_COUNTS,
  type ValuationContext,
} from '../valuation/valuation-context';
import type { ItemFields } from '../valuation/vault-item.entity';
import { toItemDto } from './item-mapper';
import type { AllPsa10Dto, MoversDto, MoversQueryDto } from './report.dto';

const MOVE_COLUMNS = { '7d': 'week_move_cents', '30d': 'month_move_cents' };
const PSA_10_GAIN_COUNT = 10;

interface RankedRow extends ItemFields {
  amountCents: Cents;
}

/** Finds the items with the largest moves and the largest gains at PSA 10. */
@Injectable()
export class RankingService {
  constructor(
    private readonly database: Database,
    private readonly items: ItemStore,
    private readonly valuer: ItemValuer,
  ) {}

  async getMovers(
    ownerId: string,
    context: ValuationContext,
    { period, limit }: MoversQueryDto,
  ): Promise<MoversDto> {
    const amountSql = MOVE_COLUMNS[period];
    const rows = await this.rankRows(ownerId, amountSql, [1, -1], limit);
    const risingCount = rows.filter(row => row.amountCents > 0).length;
    const valuedItems = await this.valuer.valueItems(rows, context);
    const movers = valuedItems.map((mover, index) => {
      const move = getPeriodMove(
        mover.item,
        mover.series,
        context.periodEndDay,
        PERIOD_DAY_COUNTS[period],
      );
      return {
        item: toItemDto(mover),
        changeEur: formatEuros(rows[index].amountCents),
        changePercent: toPercent(move && move.ratio),
      };
    });
    return {
      up: movers.slice(0, risingCount),
      down: movers.slice(risingCount),
    };
  }

  async listPsa10Gains(
    ownerId: string,
    context: ValuationContext,
  ): Promise<AllPsa10Dto['topGains']> {
    const rows = await this.rankRows(
      ownerId,
      'psa10_value_cents - value_cents',
      [1],
      PSA_10_GAIN_COUNT,
    );
    const valuedItems = await this.valuer.valueItems(rows, context);
    return valuedItems.map((valuedItem, index) => ({
      item: toItemDto(valuedItem),
      psa10ValueEur: formatEuros(
        (valuedItem.value.valueCents ?? 0) + rows[index].amountCents,
      ),
      gainEur: formatEuros(rows[index].amountCents),
    }));
  }

  /** For each of `signs`, returns the items with the largest `amountSql` of that sign. Gains come first. */
  private rankRows(
    ownerId: string,
    amountSql: string,
    signs: (1 | -1)[],
    limit: number,
  ): Promise<RankedRow[]> {
    // As in `buildItemListQuery`, narrow rows are sorted and the best are then read by `ctid`.
    const rankings = signs.map(
      sign => `ARRAY(
        SELECT ctid FROM vault_items
        WHERE owner_id = $1 AND ${sign} * (${amountSql}) > 0 AND state <> 'deleted'
        ORDER BY abs(${amountSql}) DESC, sequence LIMIT ${formatLimit(2)})`,
    );
    return this.database.query(
      `SELECT ${this.items.selectList}, ${amountSql} AS "amountCents" FROM vault_items
       WHERE ctid = ANY(${rankings.join(' || ')})
       ORDER BY ${amountSql} < 0, abs(${amountSql}) DESC, sequence`,
      [ownerId, limit],
    );
  }
}
