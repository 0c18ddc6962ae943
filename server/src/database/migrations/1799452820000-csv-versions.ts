import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CsvVersions1799452820000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE loaded_files ADD last_line text;
      ALTER TABLE market_sales ADD is_withdrawn boolean NOT NULL DEFAULT false;

      CREATE TABLE listed_sales (
        file_id integer NOT NULL,
        sale_key text COLLATE "C" NOT NULL,
        line integer NOT NULL,
        PRIMARY KEY (file_id, sale_key)
      );
      INSERT INTO listed_sales
      SELECT file_id, sale_key, line FROM market_sales
      WHERE (file_id, file_modified_at) IN (
        SELECT file_id, max(file_modified_at) FROM market_sales GROUP BY file_id);
      -- A sale that two files hold is listed for only one of them, until both are read again.
      UPDATE loaded_files SET version = NULL WHERE id IN (SELECT file_id FROM listed_sales);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE listed_sales;
      DELETE FROM market_sales WHERE is_withdrawn;
      ALTER TABLE market_sales DROP is_withdrawn;
      ALTER TABLE loaded_files DROP last_line;
    `);
  }
}
