import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Scans1799452805000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE scans (
        id uuid PRIMARY KEY,
        owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        idempotency_key text,
        image_hash text NOT NULL,
        status text NOT NULL,
        recognition jsonb,
        frame bytea,
        attempt_count integer NOT NULL DEFAULT 0,
        created_at timestamptz NOT NULL,
        UNIQUE (owner_id, idempotency_key)
      );
      -- A JPEG does not compress further.
      ALTER TABLE scans ALTER frame SET STORAGE EXTERNAL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE scans');
  }
}
