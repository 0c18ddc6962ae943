import { Injectable } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { ApiRequest } from '../http/request-context';
import { PlanService } from '../plans/plan.service';
import type { Profile } from '../profiles/profile.entity';
import { ProfileService } from '../profiles/profile.service';

// Home and the first page of a vault take about 60 kB.
const MAX_TOTAL_BYTES = 30_000_000;
const MAX_RESPONSE_BYTES = 100_000;

interface CachedResponse {
  version: string;
  json: Uint8Array;
}

/** Caches responses that depend only on their URL and the user's vault and plan. */
@Injectable()
export class VaultResponseCache {
  private readonly responses = new LRUCache<string, CachedResponse>({
    maxSize: MAX_TOTAL_BYTES,
    maxEntrySize: MAX_RESPONSE_BYTES,
    sizeCalculation: ({ json }, key) => key.length + json.length,
  });

  constructor(
    private readonly plans: PlanService,
    private readonly profiles: ProfileService,
  ) {}

  /** Sends the cached body if it is current, and otherwise the result of `readBody`. */
  async sendJson(
    reply: FastifyReply,
    profile: Profile,
    readBody: () => Promise<object>,
  ): Promise<void> {
    // The revisions were read before the vault, so a body is never older than its version.
    const { url, revisions }: ApiRequest = reply.request;
    const { itemsVersion, priceRevision, catalogRevision } = revisions!;
    const version = [
      itemsVersion,
      priceRevision,
      catalogRevision,
      this.profiles.getToday(profile),
      this.plans.getPlan(profile),
    ].join('|');
    const key = `${profile.id}|${url}`;
    let entry = this.responses.get(key);
    if (!itemsVersion || entry?.version !== version) {
      const json = new TextEncoder().encode(JSON.stringify(await readBody()));
      entry = { version, json };
      this.responses.set(key, entry);
    }
    reply.type('application/json; charset=utf-8').send(entry.json);
  }
}
