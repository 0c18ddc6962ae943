import { Module } from '@nestjs/common';
import { MigrateCommand } from './migrate.command';

/** Runs without the other modules, so that `migrate` needs no setting but DATABASE_URL. */
@Module({ providers: [MigrateCommand] })
export class MigrateModule {}
