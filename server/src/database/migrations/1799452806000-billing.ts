import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Billing1799452806000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE purchases (
        id text PRIMARY KEY,
        profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE
      );
      CREATE INDEX ON purchases (profile_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE purchases');
  }
}
