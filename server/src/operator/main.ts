import { CommandFactory } from 'nest-commander';
import { SystemClock } from '../common/clock';
import { exitWithError } from '../common/error-message';
import { parseSettings } from '../config/settings';
import { OperatorModule } from './operator.module';

async function main(): Promise<void> {
  await CommandFactory.run(
    OperatorModule.forRoot(parseSettings(process.env), new SystemClock()),
    {
      cliName: 'operator',
      logger: ['warn', 'error'],
      abortOnError: false,
      // nest-commander otherwise exits with code 0 when a command throws.
      serviceErrorHandler: exitWithError,
    },
  );
}

main().catch(exitWithError);
