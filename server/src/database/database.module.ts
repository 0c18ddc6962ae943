import { Global, Module } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { SETTINGS, type Settings } from '../config/settings';
import { connectDataSource } from './data-source';
import { Database } from './database';

@Global()
@Module({
  providers: [
    {
      provide: DataSource,
      inject: [SETTINGS],
      useFactory: (settings: Settings) =>
        connectDataSource(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE),
    },
    Database,
  ],
  exports: [DataSource, Database],
})
export class DatabaseModule {}
