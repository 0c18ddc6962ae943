import { Column, Entity, ForeignKey, Generated, PrimaryColumn } from 'typeorm';
import type { EpochDay } from '../common/calendar';
import { Profile } from '../profiles/profile.entity';

/** The inputs from which a vault's cached figures were computed. With no row, all are rebuilt. */
@Entity('vault_caches')
export class VaultCache {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  ownerId!: string;

  /** The day in the owner's time zone. */
  @Column('integer')
  localDay!: EpochDay;

  /** Snapshots cover `firstDay` to `lastDay`. Writes do not update any that are stored before it. */
  @Column('integer')
  firstDay!: EpochDay;

  /** The day on which items are valued. */
  @Column('integer')
  lastDay!: EpochDay;

  /** The price revision of the snapshots. */
  @Column('integer')
  priceRevision!: number;

  /** Whether the items' cached columns are of `priceRevision` and `lastDay` too. */
  @Column('boolean')
  hasItemFigures!: boolean;

  /** The catalog revision of the items' set and search text. */
  @Column('integer', { nullable: true })
  catalogRevision!: number | null;

  /** Renewed with each update of this row, and by a trigger on any change to the owner's items. */
  @Column('uuid')
  @Generated('uuid')
  itemsVersion!: string;
}
