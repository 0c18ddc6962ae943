import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AlertMailAttempts1799452821000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE alerts ADD mail_attempt_id uuid');
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE alerts DROP mail_attempt_id');
  }
}
