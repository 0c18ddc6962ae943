import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Follows1799452809000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE follows (
        follower_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        followee_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        status text NOT NULL,
        updated_at timestamptz NOT NULL,
        PRIMARY KEY (follower_id, followee_id)
      );
      CREATE INDEX ON follows (followee_id, status);

      CREATE TABLE blocks (
        blocker_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        blocked_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        created_at timestamptz NOT NULL,
        PRIMARY KEY (blocker_id, blocked_id)
      );
      CREATE INDEX ON blocks (blocked_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE blocks, follows');
  }
}
