import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import type { PriceKind } from './price-layer';

/** The values that one source gives a market and tier within a segment. Derived from price_points and market_sales. */
@Entity('csv_series')
export class CsvSeries {
  @Index({ where: "language <> ''" })
  @PrimaryColumn('text', { collation: 'C' })
  marketKey!: string;

  /** The default finish is stored under its name. */
  @PrimaryColumn('text', { collation: 'C' })
  finish!: string;

  @PrimaryColumn('text', { collation: 'C' })
  language!: string;

  @PrimaryColumn('text', { collation: 'C' })
  tier!: string;

  @PrimaryColumn('text', { collation: 'C' })
  kind!: PriceKind;

  @PrimaryColumn('text', { collation: 'C' })
  source!: string;

  @PrimaryColumn('smallint')
  segment!: number;

  /** See series-encoding.ts. */
  @Column('bytea')
  runs!: Buffer;
}
