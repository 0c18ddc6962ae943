import type { MigrationInterface, QueryRunner } from 'typeorm';

// Keys use the C collation: it compares faster, and sorts alike under every database locale.
export class Catalog1799452801000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE card_sets (
        language text NOT NULL,
        id text COLLATE "C" NOT NULL,
        name text NOT NULL,
        series_name text,
        abbreviation text,
        alternate_codes jsonb NOT NULL,
        official_count integer,
        total_count integer,
        release_date date,
        cardmarket_expansion_id integer,
        PRIMARY KEY (language, id)
      );

      CREATE TABLE cards (
        ref_id text COLLATE "C" PRIMARY KEY,
        market_key text COLLATE "C" NOT NULL,
        language text NOT NULL,
        set_id text NOT NULL,
        set_name text NOT NULL,
        set_official_count integer,
        number text NOT NULL,
        name text NOT NULL,
        rarity text,
        category text,
        illustrator text,
        hp integer,
        regulation_mark text,
        dex_ids jsonb NOT NULL,
        attacks jsonb NOT NULL,
        abilities jsonb NOT NULL,
        variants jsonb NOT NULL,
        cardmarket_id integer,
        tcgplayer_id integer
      );
      CREATE INDEX ON cards (market_key);

      CREATE TABLE sealed_products (
        ref_id text COLLATE "C" PRIMARY KEY,
        name text NOT NULL,
        product_type text NOT NULL,
        language text,
        set_language text,
        set_id text
      );

      CREATE TABLE markets (
        market_key text COLLATE "C" NOT NULL,
        finish text NOT NULL,
        finish_index integer NOT NULL,
        cardmarket_id integer,
        uses_holo_fields boolean NOT NULL,
        awaits_reverse_listing boolean NOT NULL,
        is_shared_first_edition boolean NOT NULL,
        tcgplayer_id integer,
        pricecharting_id integer,
        PRIMARY KEY (market_key, finish)
      );
      CREATE INDEX ON markets (cardmarket_id);

      CREATE TABLE catalog_images (
        ref_id text COLLATE "C" PRIMARY KEY,
        market_key text COLLATE "C" NOT NULL,
        file_name text NOT NULL,
        thumbnail_file_name text NOT NULL,
        source_version text NOT NULL
      );
      CREATE INDEX ON catalog_images (market_key);

      CREATE TABLE catalog_revisions (revision integer PRIMARY KEY);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE catalog_revisions, catalog_images, markets, sealed_products, cards, card_sets',
    );
  }
}
