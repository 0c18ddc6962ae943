import type { MigrationInterface, QueryRunner } from 'typeorm';

// Triggers renew the version, so that no writer of vault_items can leave a cached response valid.
export class ReadCaches1799452830000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE INDEX ON csv_series (market_key) WHERE language <> '';

      ALTER TABLE vault_caches ADD items_version uuid NOT NULL DEFAULT gen_random_uuid();

      CREATE FUNCTION renew_items_version() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        UPDATE vault_caches SET items_version = DEFAULT
        WHERE owner_id = ANY(ARRAY(SELECT DISTINCT owner_id FROM changed_items));
        RETURN NULL;
      END $$;

      CREATE TRIGGER after_insert AFTER INSERT ON vault_items
        REFERENCING NEW TABLE AS changed_items EXECUTE FUNCTION renew_items_version();
      CREATE TRIGGER after_update AFTER UPDATE ON vault_items
        REFERENCING NEW TABLE AS changed_items EXECUTE FUNCTION renew_items_version();
      CREATE TRIGGER after_delete AFTER DELETE ON vault_items
        REFERENCING OLD TABLE AS changed_items EXECUTE FUNCTION renew_items_version();
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION renew_items_version CASCADE;
      ALTER TABLE vault_caches DROP items_version;
      DROP INDEX csv_series_market_key_idx;
    `);
  }
}
