import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { DailyRates } from './daily-rates.entity';
import { EuroConverter } from './euro-converter';

@Injectable()
export class ExchangeRateService {
  constructor(private readonly database: Database) {}

  /** Loads the rates of `currencies`, or of every currency if it is omitted. */
  async loadConverter(currencies?: Iterable<string>): Promise<EuroConverter> {
    const codes = currencies && [...currencies].filter(code => code !== 'EUR');
    const days = codes
      ? await this.database.query<DailyRates>(
          `SELECT date, json_object_agg(code, rates -> code) AS rates
           FROM exchange_rates, (SELECT DISTINCT unnest($1::text[]) AS code) AS codes
           WHERE rates ? code GROUP BY date`,
          [codes],
        )
      : await this.database.query<DailyRates>(
          'SELECT date, rates FROM exchange_rates',
        );
    return new EuroConverter(days);
  }
}
