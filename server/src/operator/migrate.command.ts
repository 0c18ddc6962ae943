import { Command, CommandRunner } from 'nest-commander';
import { parseDatabaseSettings } from '../config/settings';
import { migrateDatabase } from '../database/migrate';
import { printLine } from './output';

@Command({ name: 'migrate', description: 'Apply pending database migrations' })
export class MigrateCommand extends CommandRunner {
  async run(): Promise<void> {
    const names = await migrateDatabase(
      parseDatabaseSettings(process.env).DATABASE_URL,
    );
    names.forEach(name => printLine(`Applied ${name}`));
    printLine('The database is up to date.');
  }
}
