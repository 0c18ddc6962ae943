import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { INestApplicationContext } from '@nestjs/common';
import { assertLoadSucceeded } from '../../src/market-load/load-report';
import {
  type LoadOptions,
  MarketLoadService,
} from '../../src/market-load/market-load.service';
import { type FixtureMarket, writeMarketDirectory } from './market-directory';

export type { FixtureMarket } from './market-directory';

interface Server {
  app: INestApplicationContext;
}

/** Loads `market` from a new directory, and returns the report whatever it says. */
export async function tryLoadMarket(
  { app }: Server,
  market: FixtureMarket,
  options?: LoadOptions,
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'foilworth-market-'));
  try {
    await writeMarketDirectory(directory, market);
    return await app.get(MarketLoadService).loadDirectory(directory, options);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Adds `market` through the real loader. Prices may jump; a failed file or skipped row throws. */
export async function loadMarket(server: Server, market: FixtureMarket) {
  const report = await tryLoadMarket(server, market, { isForced: true });
  const invalidFile = report.files.find(file => file.skippedRowCount > 0);
  if (invalidFile) {
    const [{ location, message }] = invalidFile.problems;
    throw new Error(`${invalidFile.name}, ${location}: ${message}`);
  }
  assertLoadSucceeded(report);
  return report;
}
