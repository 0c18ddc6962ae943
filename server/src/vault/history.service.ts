import { Injectable } from '@nestjs/common';
import { type EpochDay, toCalendarDate } from '../common/calendar';
import { formatEuros } from '../common/money';
import { toPercent } from '../common/percent';
import { DailyValue } from '../valuation/daily-value';
import {
  type ChangeParts,
  getTotalChange,
  sumPeriod,
} from '../valuation/period-change';
import { SnapshotStore } from '../valuation/snapshot-store';
import { getPeriodRange, type Period } from '../valuation/valuation-context';
import {
  VaultCacheService,
  type VaultOwner,
} from '../valuation/vault-cache.service';
import type { ChangePartsDto, VaultHistoryDto } from './report.dto';

/** Adds the days after the first snapshot on which the vault was empty. */
function fillEmptyDays(
  snapshots: DailyValue[],
  lastDay: EpochDay,
): DailyValue[] {
  if (snapshots.length === 0) {
    return [];
  }
  const snapshotsByDay = new Map(
    snapshots.map(snapshot => [snapshot.day, snapshot]),
  );
  const dailyValues: DailyValue[] = [];
  for (let day = snapshots[0].day; day <= lastDay; day++) {
    dailyValues.push(snapshotsByDay.get(day) ?? new DailyValue(day));
  }
  return dailyValues;
}

function toChangePartsDto(parts: ChangeParts): ChangePartsDto {
  return {
    marketMoveEur: formatEuros(parts.marketMoveCents),
    addedEur: formatEuros(parts.addedCents),
    removedEur: formatEuros(parts.removedCents),
    newlyPricedEur: formatEuros(parts.newlyPricedCents),
  };
}

@Injectable()
export class HistoryService {
  constructor(
    private readonly snapshots: SnapshotStore,
    private readonly caches: VaultCacheService,
  ) {}

  async getHistory(
    owner: VaultOwner,
    period: Period,
  ): Promise<VaultHistoryDto> {
    const { day } = await this.caches.refreshVault(owner);
    const dailyValues = fillEmptyDays(
      await this.snapshots.listSnapshots(owner.id, getPeriodRange(period, day)),
      day,
    );
    const change = sumPeriod(dailyValues);
    const endTotalCents = dailyValues.at(-1)?.totalCents ?? 0;
    return {
      points: dailyValues.map(value => ({
        date: toCalendarDate(value.day),
        totalEur: formatEuros(value.totalCents),
        costEur: formatEuros(value.costCents),
        profitEur: formatEuros(value.totalCents - value.costCents),
        addedUnitCount: value.addedUnitCount,
        removedUnitCount: value.removedUnitCount,
        ...toChangePartsDto(value),
      })),
      period: {
        startTotalEur: formatEuros(endTotalCents - getTotalChange(change)),
        endTotalEur: formatEuros(endTotalCents),
        marketMovePercent: toPercent(change.marketMoveRatio),
        ...toChangePartsDto(change),
      },
    };
  }
}
