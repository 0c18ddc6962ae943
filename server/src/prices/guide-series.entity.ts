import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The values of `GuideSeries.field`. `holoListing` is 1 while the guide has a `low-holo`. */
export const GUIDE_FIELDS = { trend: 0, holoTrend: 1, holoListing: 2 } as const;

/** The changes of one field of a Cardmarket product within a segment. Derived from guide_points. */
@Entity('guide_series')
export class GuideSeries {
  @PrimaryColumn('integer')
  productId!: number;

  @PrimaryColumn('smallint')
  field!: number;

  @PrimaryColumn('smallint')
  segment!: number;

  /** See series-encoding.ts. */
  @Column('bytea')
  steps!: Buffer;
}
