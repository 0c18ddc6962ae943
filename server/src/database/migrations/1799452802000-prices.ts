import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Prices1799452802000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE exchange_rates (
        date date PRIMARY KEY,
        rates jsonb NOT NULL
      );

      CREATE TABLE price_guides (
        date date PRIMARY KEY,
        created_at timestamptz NOT NULL,
        content_hash text NOT NULL,
        snapshot bytea NOT NULL,
        file_id integer NOT NULL,
        file_modified_at timestamptz NOT NULL
      );
      -- Compressing a snapshot would take longer than storing it.
      ALTER TABLE price_guides ALTER snapshot SET STORAGE EXTERNAL;

      CREATE TABLE guide_points (
        date date NOT NULL,
        product_id integer NOT NULL,
        ask_low_cents integer,
        trend_cents integer,
        sold_average_cents integer,
        holo_ask_low_cents integer,
        holo_trend_cents integer,
        holo_sold_average_cents integer,
        PRIMARY KEY (date, product_id)
      );

      -- Free space on each page lets the daily append update a row without touching the index.
      CREATE TABLE guide_series (
        product_id integer NOT NULL,
        field smallint NOT NULL,
        segment smallint NOT NULL,
        steps bytea NOT NULL,
        PRIMARY KEY (product_id, field, segment)
      ) WITH (fillfactor = 40);

      CREATE TABLE price_points (
        market_key text COLLATE "C" NOT NULL,
        date date NOT NULL,
        finish text COLLATE "C" NOT NULL,
        language text COLLATE "C" NOT NULL,
        tier text COLLATE "C" NOT NULL,
        source text COLLATE "C" NOT NULL,
        ask_low_cents integer,
        trend_cents integer,
        sold_average_cents integer,
        sales_count integer,
        original_amounts text NOT NULL,
        file_id integer NOT NULL,
        line integer NOT NULL,
        file_modified_at timestamptz NOT NULL,
        PRIMARY KEY (market_key, date, finish, language, tier, source)
      );
      CREATE INDEX ON price_points (date);
      CREATE INDEX ON price_points (file_id);

      CREATE TABLE market_sales (
        sale_key text COLLATE "C" PRIMARY KEY,
        market_key text COLLATE "C" NOT NULL,
        date date NOT NULL,
        finish text NOT NULL,
        language text NOT NULL,
        tier text NOT NULL,
        source text NOT NULL,
        price_cents integer NOT NULL,
        original_amounts text NOT NULL,
        file_id integer NOT NULL,
        line integer NOT NULL,
        file_modified_at timestamptz NOT NULL
      );
      CREATE INDEX ON market_sales (market_key);
      CREATE INDEX ON market_sales (date);
      CREATE INDEX ON market_sales (file_id);

      CREATE TABLE csv_series (
        market_key text COLLATE "C" NOT NULL,
        finish text COLLATE "C" NOT NULL,
        language text COLLATE "C" NOT NULL,
        tier text COLLATE "C" NOT NULL,
        kind text COLLATE "C" NOT NULL,
        source text COLLATE "C" NOT NULL,
        segment smallint NOT NULL,
        runs bytea NOT NULL,
        PRIMARY KEY (market_key, finish, language, tier, kind, source, segment)
      );

      CREATE TABLE price_revisions (
        revision integer PRIMARY KEY,
        first_changed_date date NOT NULL,
        newest_market_date date
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `DROP TABLE price_revisions, csv_series, market_sales, price_points, guide_series,
         guide_points, price_guides, exchange_rates`,
    );
  }
}
