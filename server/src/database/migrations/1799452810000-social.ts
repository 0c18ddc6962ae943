import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Social1799452810000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE uploads (
        id uuid PRIMARY KEY,
        owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON uploads (owner_id);

      CREATE TABLE posts (
        id uuid PRIMARY KEY,
        sequence bigserial NOT NULL,
        author_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        vault_item_id uuid REFERENCES vault_items ON DELETE SET NULL,
        upload_id uuid NOT NULL REFERENCES uploads ON DELETE CASCADE,
        caption text NOT NULL,
        ref_id text NOT NULL,
        finish text,
        tier text NOT NULL,
        value_cents bigint,
        is_estimated boolean NOT NULL,
        price_source text,
        price_date date,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON posts (sequence);
      CREATE INDEX ON posts (author_id, sequence);
      CREATE INDEX ON posts (vault_item_id);
      CREATE INDEX ON posts (upload_id);

      CREATE TABLE reports (
        id bigserial PRIMARY KEY,
        reporter_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        reported_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        post_id uuid REFERENCES posts ON DELETE SET NULL,
        reason text NOT NULL,
        reported_text text NOT NULL,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON reports (reporter_id);
      CREATE INDEX ON reports (reported_id);
      CREATE INDEX ON reports (post_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE reports, posts, uploads');
  }
}
