import type { MigrationInterface, QueryRunner } from 'typeorm';

export class SnapshotSegments1799452840000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      -- Every writer of snapshots holds a profile lock, so none can commit during the copy.
      LOCK TABLE profiles;

      CREATE TABLE snapshot_segments (
        owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        segment smallint NOT NULL,
        snapshots json NOT NULL,
        PRIMARY KEY (owner_id, segment)
      );
      -- A row always fits in a page, and PLAIN spares each write an attempt to compress it.
      ALTER TABLE snapshot_segments ALTER snapshots SET STORAGE PLAIN;

      INSERT INTO snapshot_segments
      SELECT owner_id, (date - DATE 'epoch') / 32, to_json(array_agg(ARRAY[
        date - DATE 'epoch', total_cents, cost_cents, market_move_cents, move_base_cents, added_cents,
        removed_cents, newly_priced_cents, unit_count, added_unit_count, removed_unit_count
      ] ORDER BY date))
      FROM value_snapshots GROUP BY 1, 2;

      DROP TABLE value_snapshots;

      -- Writes did not update the snapshots that had left the year.
      UPDATE vault_caches SET first_day = greatest(first_day, last_day - 364);
    `);
  }

  // With no row in vault_caches, a vault's snapshots are rebuilt by its next read.
  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE value_snapshots (
        owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        date date NOT NULL,
        total_cents bigint NOT NULL,
        cost_cents bigint NOT NULL,
        market_move_cents bigint NOT NULL,
        move_base_cents bigint NOT NULL,
        added_cents bigint NOT NULL,
        removed_cents bigint NOT NULL,
        newly_priced_cents bigint NOT NULL,
        unit_count integer NOT NULL,
        added_unit_count integer NOT NULL,
        removed_unit_count integer NOT NULL,
        PRIMARY KEY (owner_id, date)
      );
      DROP TABLE snapshot_segments;
      DELETE FROM vault_caches;
    `);
  }
}
