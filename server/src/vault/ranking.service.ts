import { Injectable } from '@nestjs/common';
import { type Cents, formatEuros } from '../common/money';
import { toPercent } from '../common/percent';
import { Database } from '../database/database';
import { ItemStore } from '../valuation/item-store';
import { getPeriodMove } from '../valuation/item-value';
import {
  ItemValuer,
  type ValuedItemWithSeries,
} from '../valuation/item-valuer';
import {
  PERIOD_DAY_COUNTS,
  type ValuationContext,
} from '../valuation/valuation-context';
import type { ItemFields } from '../valuation/vault-item.entity';
import { toItemDto } from './item-mapper';
import type { AllPsa10Dto, MoversDto, MoversQueryDto } from './report.dto';

const MOVE_COLUMNS = { '7d': 'week_move_cents', '30d': 'month_move_cents' };
const PSA_10_GAIN_COUNT = 10;

interface RankedItem extends ValuedItemWithSeries {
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
    const listMovers = async (sign: 1 | -1): Promise<MoversDto['up']> => {
      const amountSql = `${sign} * ${MOVE_COLUMNS[period]}`;
      const movers = await this.rankItems(ownerId, context, amountSql, limit);
      return movers.map(mover => {
        const move = getPeriodMove(
          mover.item,
          mover.series,
          context.periodEndDay,
          PERIOD_DAY_COUNTS[period],
        );
        return {
          item: toItemDto(mover),
          changeEur: formatEuros(sign * mover.amountCents),
          changePercent: toPercent(move && move.ratio),
        };
      });
    };
    return { up: await listMovers(1), down: await listMovers(-1) };
  }

  async listPsa10Gains(
    ownerId: string,
    context: ValuationContext,
  ): Promise<AllPsa10Dto['topGains']> {
    const rankedItems = await this.rankItems(
      ownerId,
      context,
      'psa10_value_cents - value_cents',
      PSA_10_GAIN_COUNT,
    );
    return rankedItems.map(rankedItem => ({
      item: toItemDto(rankedItem),
      psa10ValueEur: formatEuros(
        (rankedItem.value.valueCents ?? 0) + rankedItem.amountCents,
      ),
      gainEur: formatEuros(rankedItem.amountCents),
    }));
  }

  /** Returns the items for which the SQL expression `amountSql` is positive, highest first. */
  private async rankItems(
    ownerId: string,
    context: ValuationContext,
    amountSql: string,
    limit: number,
  ): Promise<RankedItem[]> {
    const rows = await this.database.query<ItemFields & { amount: Cents }>(
      `SELECT ${this.items.getSelectList()}, amount
       FROM (
         SELECT id, ${amountSql} AS amount FROM vault_items
         WHERE owner_id = $1 AND ${amountSql} > 0 AND state <> 'deleted'
         ORDER BY amount DESC, sequence LIMIT $2
       ) AS ranking
       JOIN vault_items USING (id) ORDER BY amount DESC, sequence`,
      [ownerId, limit],
    );
    const valuedItems = await this.valuer.valueItems(rows, context);
    return valuedItems.map((valuedItem, index) => ({
      ...valuedItem,
      amountCents: rows[index].amount,
    }));
  }
}
