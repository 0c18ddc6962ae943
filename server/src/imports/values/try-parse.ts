import { InputError } from '../../common/input-error';

/** Returns undefined if `parseValue` rejects its input. */
export function tryParse<Value>(parseValue: () => Value): Value | undefined {
  try {
    return parseValue();
  } catch (error) {
    if (error instanceof InputError) {
      return undefined;
    }
    throw error;
  }
}
