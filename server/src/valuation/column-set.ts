import type { DataSource, EntityTarget, ObjectLiteral } from 'typeorm';

/** SQL fragments that read or write some columns of an entity for many rows in one statement. */
export class ColumnSet {
  /** `column AS "property", …` */
  readonly selectList: string;
  /** `column, …` */
  readonly nameList: string;
  /** A table expression named `input`. It takes one array parameter for each column. */
  readonly inputTable: string;
  private readonly columnNames: string[];

  constructor(
    dataSource: DataSource,
    entity: EntityTarget<ObjectLiteral>,
    propertyNames: readonly string[],
  ) {
    const metadata = dataSource.getMetadata(entity);
    const columns = propertyNames.flatMap(name =>
      metadata.findColumnsWithPropertyPath(name),
    );
    const arrays = columns.map(
      (column, index) => `$${index + 1}::${String(column.type)}[]`,
    );
    this.columnNames = columns.map(column => column.databaseName);
    this.nameList = this.columnNames.join(', ');
    this.inputTable = `unnest(${arrays.join(', ')}) AS input (${this.nameList})`;
    this.selectList = columns
      .map(column => `${column.databaseName} AS "${column.propertyName}"`)
      .join(', ');
  }

  formatList(
    formatColumn: (columnName: string, index: number) => string,
  ): string {
    return this.columnNames.map(formatColumn).join(', ');
  }
}

function needsNoQuotes(value: unknown): boolean {
  return (
    value === null || typeof value === 'number' || typeof value === 'boolean'
  );
}

/** Returns one array for each of `names`, as the parameters of `ColumnSet.inputTable`. */
export function toColumnArrays<Row>(
  rows: readonly Row[],
  names: readonly (keyof Row)[],
): unknown[] {
  return names.map(name => {
    const values = rows.map(row => row[name]);
    // The driver would quote and escape each number, which takes several times as long.
    return values.every(needsNoQuotes)
      ? `{${JSON.stringify(values).slice(1, -1)}}`
      : values;
  });
}
