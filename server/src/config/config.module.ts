import { type DynamicModule, Module } from '@nestjs/common';
import { Clock } from '../common/clock';
import { type DatabaseSettings, SETTINGS } from './settings';

@Module({})
export class ConfigModule {
  static forRoot(settings: DatabaseSettings, clock: Clock): DynamicModule {
    return {
      module: ConfigModule,
      global: true,
      providers: [
        { provide: SETTINGS, useValue: settings },
        { provide: Clock, useValue: clock },
      ],
      exports: [SETTINGS, Clock],
    };
  }
}
