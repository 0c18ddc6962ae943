import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { CalendarDate } from '../../common/calendar';

@Entity('pricecharting_products')
export class PricechartingProduct {
  @PrimaryColumn('integer')
  id!: number;

  /** Such as `Pokemon Base Set`. */
  @Column('text')
  setName!: string;

  /** Such as `Charizard [1st Edition] #4` or `Booster Box`. */
  @Column('text')
  name!: string;

  @Column('integer', { nullable: true })
  tcgplayerId!: number | null;

  /** The date of the newest guide that lists the product. */
  @Column('date')
  date!: CalendarDate;
}
