import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  type LoadOptions,
  MarketLoadService,
} from '../../src/market-load/market-load.service';
import { type FixtureMarket, writeMarketDirectory } from './market-directory';
import type { TestServer } from './test-server';

/** Gives each test one market directory, whose files it overwrites as a daily download does. */
export function setUpReusedDirectory(server: TestServer) {
  let directory: string;
  beforeEach(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'foilworth-market-'));
  });
  afterEach(() => rm(directory, { recursive: true }));

  return {
    getFilePath: (name: string) => path.join(directory, name),

    async updateDirectory(market: FixtureMarket, options?: LoadOptions) {
      await writeMarketDirectory(directory, market);
      return server.app.get(MarketLoadService).loadFiles(directory, options);
    },
  };
}
