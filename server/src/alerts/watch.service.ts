import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { IsNull, LessThan } from 'typeorm';
import { getWeeklyChange } from '../card-prices/tier-price';
import { ApiError } from '../common/api-error';
import { toPage } from '../common/page';
import { Database } from '../database/database';
import { TargetService } from './target.service';
import type { TargetInputDto, WatchDto, WatchPageDto } from './watch.dto';
import { type AlertTarget, Watch } from './watch.entity';

export const MAX_WATCH_COUNT = 2000;
const PAGE_SIZE = 50;

@Injectable()
export class WatchService {
  constructor(
    private readonly database: Database,
    private readonly targets: TargetService,
  ) {}

  async listWatches(ownerId: string, cursor: number): Promise<WatchPageDto> {
    const watches = await this.database.manager.find(Watch, {
      where: { ownerId, sequence: LessThan(cursor) },
      order: { sequence: 'DESC' },
      take: PAGE_SIZE + 1,
    });
    const page = toPage(watches, PAGE_SIZE, watch => String(watch.sequence));
    return { ...page, items: await this.toDtos(page.items) };
  }

  findWatch(
    ownerId: string,
    { refId, finish, tier }: AlertTarget,
  ): Promise<Watch | null> {
    return this.database.manager.findOneBy(Watch, {
      ownerId,
      refId,
      finish: finish ?? IsNull(),
      tier,
    });
  }

  /** A watched target stays valid if the catalog drops its finish, so that it can be removed. */
  async resolveTarget(
    ownerId: string,
    input: TargetInputDto,
  ): Promise<AlertTarget> {
    const { refId, finish, tier } = input;
    const watch =
      finish &&
      tier &&
      (await this.findWatch(ownerId, { refId, finish, tier }));
    return watch || this.targets.resolveTarget(input);
  }

  /** Returns the existing watch if there is one. The profile lock prevents duplicates. */
  async addWatch(ownerId: string, input: TargetInputDto): Promise<WatchDto> {
    const target = await this.resolveTarget(ownerId, input);
    const watch =
      (await this.findWatch(ownerId, target)) ??
      (await this.insertWatch(ownerId, target));
    const [dto] = await this.toDtos([watch]);
    return dto;
  }

  /** Deletes the watch's rule too. */
  async deleteWatch(ownerId: string, id: string): Promise<void> {
    await this.database.manager.delete(Watch, { id, ownerId });
  }

  private async insertWatch(
    ownerId: string,
    target: AlertTarget,
  ): Promise<Watch> {
    const { manager } = this.database;
    if ((await manager.countBy(Watch, { ownerId })) >= MAX_WATCH_COUNT) {
      throw new ApiError(
        409,
        'watch_limit',
        `An account can have at most ${MAX_WATCH_COUNT} watches.`,
        { limit: MAX_WATCH_COUNT },
      );
    }
    return manager.save(Watch, { id: randomUUID(), ownerId, ...target });
  }

  private async toDtos(watches: Watch[]): Promise<WatchDto[]> {
    const details = await this.targets.loadDetails(watches);
    return details.map(({ target, series, newestMarketDay, dto }) => {
      const change =
        series && newestMarketDay !== null
          ? getWeeklyChange(series, newestMarketDay)
          : null;
      return {
        ...dto,
        id: target.id,
        change7dPercent: change?.percent ?? null,
      };
    });
  }
}
