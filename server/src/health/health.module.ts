import { Module } from '@nestjs/common';
import { PricesModule } from '../prices/prices.module';
import { HealthController } from './health.controller';

@Module({ imports: [PricesModule], controllers: [HealthController] })
export class HealthModule {}
