import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Accounts1799452800000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE profiles (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email text NOT NULL UNIQUE,
        handle text COLLATE "C" NOT NULL UNIQUE,
        display_name text NOT NULL,
        avatar_url text,
        bio text NOT NULL DEFAULT '',
        is_private boolean NOT NULL DEFAULT true,
        show_vault_value boolean NOT NULL DEFAULT false,
        plan text NOT NULL DEFAULT 'free',
        plan_expires_at timestamptz,
        scans_today integer NOT NULL DEFAULT 0,
        scan_day_ends_at timestamptz,
        quiet_start text,
        quiet_end text,
        push_alerts_enabled boolean NOT NULL DEFAULT true,
        email_alerts_enabled boolean NOT NULL DEFAULT true,
        timezone text NOT NULL,
        language text NOT NULL,
        created_at timestamptz NOT NULL
      );

      CREATE TABLE sign_in_codes (
        id bigserial PRIMARY KEY,
        email text NOT NULL,
        language text NOT NULL,
        code_hash text,
        attempt_count integer NOT NULL DEFAULT 0,
        is_used boolean NOT NULL DEFAULT false,
        requested_at timestamptz NOT NULL,
        expires_at timestamptz
      );
      CREATE INDEX ON sign_in_codes (email);

      CREATE TABLE sessions (
        id uuid PRIMARY KEY,
        profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        refresh_token_hash text NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON sessions (profile_id);

      CREATE TABLE idempotency_keys (
        profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        key text NOT NULL,
        request_hash text NOT NULL,
        response_json text,
        created_at timestamptz NOT NULL,
        PRIMARY KEY (profile_id, key)
      );

      CREATE TABLE worker_heartbeats (
        pool_id text PRIMARY KEY,
        updated_at timestamptz NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE worker_heartbeats, idempotency_keys, sessions, sign_in_codes, profiles',
    );
  }
}
