import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { Session } from '../auth/session.entity';

/** The push token of a signed-in device. Signing out deletes it with the session. */
@Entity('devices')
export class Device {
  @PrimaryColumn('text')
  token!: string;

  @Column('uuid', { unique: true })
  @ForeignKey(() => Session, { onDelete: 'CASCADE' })
  sessionId!: string;
}
