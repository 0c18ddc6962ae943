import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { CalendarDate } from '../common/calendar';
import type { CardLanguage } from './catalog-entry.dto';

@Entity('card_sets')
export class CardSet {
  @PrimaryColumn('text')
  language!: CardLanguage;

  /** The TCGdex set id, which western languages share. */
  @PrimaryColumn('text', { collation: 'C' })
  id!: string;

  @Column('text')
  name!: string;

  @Column('text', { nullable: true })
  seriesName!: string | null;

  /** The official code, such as `MEW`. */
  @Column('text', { nullable: true })
  abbreviation!: string | null;

  /** The localized code and that of the online game, where they differ from `abbreviation`. */
  @Column('jsonb')
  alternateCodes!: string[];

  @Column('integer', { nullable: true })
  officialCount!: number | null;

  @Column('integer', { nullable: true })
  totalCount!: number | null;

  @Column('date', { nullable: true })
  releaseDate!: CalendarDate | null;

  @Column('integer', { nullable: true })
  cardmarketExpansionId!: number | null;
}
