import type { INestApplication } from '@nestjs/common';
import { getLocalDate } from '../../server/src/common/calendar';
import { Clock } from '../../server/src/common/clock';
import { assertLoadSucceeded } from '../../server/src/market-load/load-report';
import { MarketLoadService } from '../../server/src/market-load/market-load.service';
import { generateSampleMarket } from '../sample-market';

export async function loadMarket(
  app: INestApplication,
  directory: string,
  onProgress?: (message: string) => void,
): Promise<void> {
  assertLoadSucceeded(
    await app.get(MarketLoadService).loadDirectory(directory, { onProgress }),
  );
}

/** Generates the sample market in `outputDirectory`, up to the dev clock's date, and loads it. */
export async function loadSampleMarket(
  app: INestApplication,
  outputDirectory: string,
): Promise<void> {
  await generateSampleMarket(
    outputDirectory,
    getLocalDate(app.get(Clock).now(), 'Europe/Berlin'),
  );
  await loadMarket(app, outputDirectory);
}
