import type { MigrationInterface, QueryRunner } from 'typeorm';

export class MarketLoad1799452803000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE loaded_files (
        id serial PRIMARY KEY,
        path text NOT NULL UNIQUE,
        version text
      );

      CREATE TABLE cardmarket_products (
        id integer PRIMARY KEY,
        name text NOT NULL,
        category_id integer NOT NULL,
        expansion_id integer
      );

      CREATE TABLE pricecharting_products (
        id integer PRIMARY KEY,
        set_name text NOT NULL,
        name text NOT NULL,
        tcgplayer_id integer,
        date date NOT NULL
      );

      CREATE TABLE operator_links (
        market_key text COLLATE "C" NOT NULL,
        finish text NOT NULL,
        product_id integer,
        is_active boolean NOT NULL,
        file_id integer NOT NULL,
        line integer NOT NULL,
        file_modified_at timestamptz NOT NULL,
        PRIMARY KEY (market_key, finish)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE operator_links, pricecharting_products, cardmarket_products, loaded_files',
    );
  }
}
