import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Imports1799452808000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE import_jobs (
        id uuid PRIMARY KEY,
        owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        file_name text NOT NULL,
        file_hash text NOT NULL,
        file_text text NOT NULL,
        mapping jsonb NOT NULL,
        answers jsonb NOT NULL,
        rows_json text NOT NULL,
        result jsonb,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON import_jobs (owner_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE import_jobs');
  }
}
