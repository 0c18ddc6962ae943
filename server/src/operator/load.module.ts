import { Module } from '@nestjs/common';
import { MarketLoadModule } from '../market-load/market-load.module';
import { LoadCommand } from './load.command';

/** The only command that needs MEDIA_DIR. */
@Module({ imports: [MarketLoadModule], providers: [LoadCommand] })
export class LoadModule {}
