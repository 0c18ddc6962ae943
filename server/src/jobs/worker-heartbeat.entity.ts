import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('worker_heartbeats')
export class WorkerHeartbeat {
  @PrimaryColumn('text')
  poolId!: string;

  @Column('timestamptz')
  updatedAt!: Date;
}
