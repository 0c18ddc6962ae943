import { type DynamicModule, Module } from '@nestjs/common';
import { Clock } from '../common/clock';
import { SETTINGS, type Settings } from './settings';

@Module({})
export class ConfigModule {
  static forRoot(settings: Settings, clock: Clock): DynamicModule {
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
