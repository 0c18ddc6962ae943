import type { DataSource, EntityTarget, ObjectLiteral } from 'typeorm';

/** SQL fragments that read or write some columns of an entity for many rows in one statement. */
export class ColumnSet<Row> {
  /** `column AS "property", …` */
  readonly selectList: string;
  /** `column, …` */
  readonly nameList: string;
  /** A table expression named `input`. It takes the parameters from `toParameters`. */
  readonly inputTable: string;
  private readonly columnNames: string[];

  constructor(
    dataSource: DataSource,
    entity: EntityTarget<ObjectLiteral>,
    private readonly propertyNames: readonly (keyof Row & string)[],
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

  formatList(formatColumn: (columnName: string) => string): string {
    return this.columnNames.map(formatColumn).join(', ');
  }

  toParameters(rows: readonly Row[]): unknown[][] {
    return this.propertyNames.map(name => rows.map(row => row[name]));
  }
}
