const MAX_STATEMENT_COUNT = 300;
const MAX_ARRAY_LENGTH = 200;

const READ = /^\s*SELECT\b/;
const INSERT_OF_PARAMETERS = /^INSERT [^)]+\)\s+(VALUES|SELECT \* FROM unnest)/;

const namesBySql = new Map<string, string>();

function isSmallStatement(
  sql: string,
  parameters: readonly unknown[],
): boolean {
  return (
    (READ.test(sql) || INSERT_OF_PARAMETERS.test(sql)) &&
    parameters.every(
      value => !Array.isArray(value) || value.length <= MAX_ARRAY_LENGTH,
    )
  );
}

/**
 * Returns the name under which `sql` is prepared on each connection. Planning a small read or insert
 * costs more than running it. Any other statement gets no name, so it is planned for its actual size.
 */
export function getStatementName(
  sql: string,
  parameters: readonly unknown[],
): string | undefined {
  if (!isSmallStatement(sql, parameters)) {
    return undefined;
  }
  if (!namesBySql.has(sql) && namesBySql.size < MAX_STATEMENT_COUNT) {
    namesBySql.set(sql, `statement_${namesBySql.size}`);
  }
  return namesBySql.get(sql);
}

/** A text array parameter whose length the planner cannot see, so that it reuses one plan. */
export function formatKeyArray(parameterNumber: number): string {
  return `(SELECT $${parameterNumber}::text[])`;
}

/** A LIMIT parameter whose value the planner cannot see, for the same reason. */
export function formatLimit(parameterNumber: number): string {
  return `(SELECT $${parameterNumber}::integer)`;
}
