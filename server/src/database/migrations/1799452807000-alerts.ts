import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Alerts1799452807000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE watches (
        id uuid PRIMARY KEY,
        sequence bigserial,
        owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        ref_id text COLLATE "C" NOT NULL,
        finish text,
        tier text NOT NULL
      );
      CREATE INDEX ON watches (owner_id, ref_id);

      -- The free space lets a daily check update rows without touching the indexes.
      CREATE TABLE alert_rules (
        id uuid PRIMARY KEY,
        sequence bigserial,
        owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        vault_item_id uuid UNIQUE REFERENCES vault_items ON DELETE CASCADE,
        watch_id uuid UNIQUE REFERENCES watches ON DELETE CASCADE,
        threshold_permille integer NOT NULL,
        direction text NOT NULL,
        cooldown_hours integer NOT NULL,
        enabled boolean NOT NULL,
        base_cents bigint,
        base_day integer,
        base_key text,
        last_fired_at timestamptz,
        is_held_by_cooldown boolean NOT NULL DEFAULT false
      ) WITH (fillfactor = 80);
      CREATE INDEX ON alert_rules (owner_id, sequence);
      CREATE INDEX ON alert_rules (owner_id) WHERE is_held_by_cooldown;

      CREATE TABLE alerts (
        id bigserial PRIMARY KEY,
        owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        ref_id text NOT NULL,
        finish text,
        tier text NOT NULL,
        base_cents bigint NOT NULL,
        price_cents bigint NOT NULL,
        price_date date NOT NULL,
        source text NOT NULL,
        estimate_reason text,
        delivered_at timestamptz,
        is_push_pending boolean NOT NULL DEFAULT false
      );
      CREATE INDEX ON alerts (owner_id, id);
      CREATE INDEX ON alerts (delivered_at, owner_id);

      CREATE TABLE devices (
        token text PRIMARY KEY,
        session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE devices, alerts, alert_rules, watches');
  }
}
