import type { MigrationInterface, QueryRunner } from 'typeorm';

// vault_items has no sort index: each load changes most values, and a top-N sort of one vault is
// cheap. The columns that are summed and sorted come first, where a scan decodes them fastest.
export class Valuation1799452804000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      -- Free space on each page lets a revaluation update every row without touching an index.
      CREATE TABLE vault_items (
        id uuid PRIMARY KEY,
        owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        sequence bigserial,
        quantity integer NOT NULL,
        is_estimated boolean NOT NULL DEFAULT false,
        state text NOT NULL,
        ref_type text NOT NULL,
        tier text NOT NULL,
        value_cents bigint,
        profit_cents bigint,
        psa10_value_cents bigint,
        week_move_cents bigint,
        month_move_cents bigint,
        purchase_price_cents bigint,
        sale_price_cents bigint,
        weekly_sales_count integer,
        acquired_at date NOT NULL,
        disposed_at date,
        ref_id text COLLATE "C" NOT NULL,
        finish text,
        set_key text,
        set_name text,
        search_text text NOT NULL DEFAULT '',
        condition text,
        grader text,
        grade real,
        note text,
        created_at timestamptz NOT NULL,
        split_from_id uuid,
        state_before_deletion text,
        unit_count_before_removal integer
      ) WITH (fillfactor = 50);
      CREATE INDEX ON vault_items (owner_id);

      CREATE TABLE value_snapshots (
        owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        date date NOT NULL,
        unit_count integer NOT NULL,
        added_unit_count integer NOT NULL,
        removed_unit_count integer NOT NULL,
        total_cents bigint NOT NULL,
        cost_cents bigint NOT NULL,
        market_move_cents bigint NOT NULL,
        move_base_cents bigint NOT NULL,
        added_cents bigint NOT NULL,
        removed_cents bigint NOT NULL,
        newly_priced_cents bigint NOT NULL,
        PRIMARY KEY (owner_id, date)
      );

      CREATE TABLE vault_caches (
        owner_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
        local_day integer NOT NULL,
        first_day integer NOT NULL,
        last_day integer NOT NULL,
        price_revision integer NOT NULL,
        has_item_figures boolean NOT NULL,
        catalog_revision integer
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE vault_caches, value_snapshots, vault_items',
    );
  }
}
