const UNIQUE_VIOLATION = '23505';

/** Both the driver's errors and TypeORM's carry PostgreSQL's error code. */
export function isUniqueViolation(error: unknown): boolean {
  return Object(error).code === UNIQUE_VIOLATION;
}
