import { DefaultNamingStrategy, type Table } from 'typeorm';

type TableReference = Table | string;

export class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
  override columnName(propertyName: string, customName?: string): string {
    return (
      customName ??
      propertyName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)
    );
  }

  // The following match PostgreSQL's default names, so migrations need not name constraints.
  override primaryKeyName(table: TableReference): string {
    return `${this.getTableName(table)}_pkey`;
  }

  override foreignKeyName(
    table: TableReference,
    columnNames: string[],
  ): string {
    return `${this.getTableName(table)}_${columnNames.join('_')}_fkey`;
  }

  override uniqueConstraintName(
    table: TableReference,
    columnNames: string[],
  ): string {
    return `${this.getTableName(table)}_${columnNames.join('_')}_key`;
  }

  override indexName(table: TableReference, columnNames: string[]): string {
    return `${this.getTableName(table)}_${columnNames.join('_')}_idx`;
  }
}
