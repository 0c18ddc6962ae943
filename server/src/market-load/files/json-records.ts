import { z } from 'zod';
import { getErrorMessage } from '../../common/error-message';
import { InputError } from '../../common/input-error';
import type { FileReport } from '../load-report';

/** Text that PostgreSQL can store and index. */
export const textSchema = z
  .string()
  .max(300)
  .regex(/^[^\0\p{Surrogate}]*$/u, 'Expected well-formed text');

/** An id for which null, 0 and a missing key all mean that there is none. */
export const optionalIdSchema = z
  .int32()
  .nonnegative()
  .nullish()
  .transform(id => id || null);

function describeIssue({ issues: [issue] }: z.ZodError): string {
  return issue.path.length > 0
    ? `${issue.path.join('.')}: ${issue.message}`
    : issue.message;
}

export function parseJsonDocument<Document>(
  text: string,
  schema: z.ZodType<Document>,
): Document {
  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch (error) {
    throw new InputError(
      `The JSON is malformed or truncated: ${getErrorMessage(error)}`,
    );
  }
  const result = schema.safeParse(document);
  if (!result.success) {
    throw new InputError(describeIssue(result.error));
  }
  return result.data;
}

/** Yields the valid `entries` of a JSON array and reports the others. */
export function* readJsonEntries<Entry>(
  entries: readonly unknown[],
  schema: z.ZodType<Entry>,
  report: FileReport,
): Generator<Entry> {
  for (const [index, entry] of entries.entries()) {
    report.rowCount++;
    const result = schema.safeParse(entry);
    if (result.success) {
      yield result.data;
    } else {
      report.skipRow(`entry ${index + 1}`, describeIssue(result.error));
    }
  }
}

/** Yields the valid records of a JSON array or of JSON Lines, and reports the others. */
export function* readJsonRecords<Entry>(
  text: string,
  schema: z.ZodType<Entry>,
  report: FileReport,
): Generator<Entry> {
  if (/^\s*\[/.test(text)) {
    yield* readJsonEntries(
      parseJsonDocument(text, z.array(z.unknown())),
      schema,
      report,
    );
    return;
  }
  const lines = text.trimEnd().split(/\r\n|\n|\r/);
  // A malformed last line means a truncated file, which is rejected as a whole.
  parseJsonDocument(lines[lines.length - 1], z.unknown());
  for (const [index, line] of lines.entries()) {
    if (line.trim() !== '') {
      yield* report.readRow(index + 1, () => [parseJsonDocument(line, schema)]);
    }
  }
}
