import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Profile } from '../profiles/profile.entity';

@Entity('blocks')
export class Block {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  blockerId!: string;

  @PrimaryColumn('uuid')
  @Index()
  @ForeignKey(() => Profile, { onDelete: 'CASCADE' })
  blockedId!: string;

  @Column('timestamptz')
  createdAt!: Date;
}
