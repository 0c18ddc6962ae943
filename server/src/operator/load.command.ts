import path from 'node:path';
import { Command, CommandRunner, Option } from 'nest-commander';
import { JobRunner } from '../jobs/job-runner';
import { assertLoadSucceeded } from '../market-load/load-report';
import { MarketLoadService } from '../market-load/market-load.service';
import { formatLoadSummary } from './load-summary';
import { printLine } from './output';

const MIN_FILE_AGE_MS = 1000;

@Command({
  name: 'load',
  arguments: '<directory>',
  description: 'Load what is new or changed in a market directory',
})
export class LoadCommand extends CommandRunner {
  constructor(
    private readonly marketLoad: MarketLoadService,
    private readonly jobs: JobRunner,
  ) {
    super();
  }

  async run(
    [directory]: string[],
    { dryRun = false, force = false }: { dryRun?: boolean; force?: boolean },
  ): Promise<void> {
    const report = await this.marketLoad.loadDirectory(
      path.resolve(directory),
      {
        isDryRun: dryRun,
        isForced: force,
        minFileAgeMs: MIN_FILE_AGE_MS,
        onProgress: printLine,
      },
    );
    if (!dryRun) {
      printLine('Updating snapshots');
      await this.jobs.runDueJobs();
    }
    printLine('');
    formatLoadSummary(report, dryRun).forEach(line => printLine(line));
    assertLoadSucceeded(report);
  }

  @Option({
    flags: '--dry-run',
    description: 'Show what would change, and store nothing',
  })
  parseDryRun(): boolean {
    return true;
  }

  @Option({
    flags: '--force',
    description:
      'Accept a day on which most prices jump tenfold, and a file that lost its last cards',
  })
  parseForce(): boolean {
    return true;
  }
}
