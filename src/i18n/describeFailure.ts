import type { TFunction } from 'i18next';
import type { ApiFailure } from '../services/ApiFailure';

/** Translates a failure's code. A code from a newer server falls back to its English message. */
export function describeFailure(
  t: TFunction,
  { code, message, details }: ApiFailure,
): string {
  return t(`errors.${code}`, { defaultValue: message, replace: details });
}
