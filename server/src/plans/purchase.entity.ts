import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Profile } from '../profiles/profile.entity';

/** Binds a store subscription to the first account that redeemed one of its receipts. */
@Entity('purchases')
export class Purchase {
  @PrimaryColumn('text')
  id!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  profileId!: string;
}
