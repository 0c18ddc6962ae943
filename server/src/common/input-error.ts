/** A fault in a file or one of its values. The message names the cause. */
export class InputError extends Error {}

const MAX_QUOTED_LENGTH = 60;

/** Quotes an input value for an error message, with control characters escaped. */
export function quoteValue(text: string): string {
  return JSON.stringify(
    text.length > MAX_QUOTED_LENGTH
      ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
      : text,
  );
}
