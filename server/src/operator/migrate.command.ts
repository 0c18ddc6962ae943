import { Inject } from '@nestjs/common';
import { Command, CommandRunner } from 'nest-commander';
import { SETTINGS, type Settings } from '../config/settings';
import { migrateDatabase } from '../database/migrate';
import { printLine } from './output';

@Command({ name: 'migrate', description: 'Apply pending database migrations' })
export class MigrateCommand extends CommandRunner {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {
    super();
  }

  async run(): Promise<void> {
    const names = await migrateDatabase(this.settings.DATABASE_URL);
    names.forEach(name => printLine(`Applied ${name}`));
    printLine('The database is up to date.');
  }
}
