export function getErrorMessage(error: unknown): string {
  // A failed connection to a dual-stack host is an AggregateError with an empty message.
  if (error instanceof AggregateError) {
    return error.errors.map(getErrorMessage).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Ends a command-line process with a one-line cause and a non-zero exit code. */
export function exitWithError(error: unknown): never {
  process.stderr.write(`${getErrorMessage(error)}\n`);
  process.exit(1);
}
