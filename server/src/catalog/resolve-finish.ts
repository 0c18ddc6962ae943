import { ApiError } from '../common/api-error';
import type { CatalogEntry } from './catalog-entry.dto';

/** Returns `finish` if `entry` has it, or the default if it is empty. A sealed product has none. */
export function resolveFinish(
  entry: CatalogEntry,
  finish?: string | null,
): string | null {
  if (finish && !entry.finishes.includes(finish)) {
    throw new ApiError(
      400,
      'unknown_finish',
      `"${entry.refId}" has no finish "${finish}". Its finishes are [${entry.finishes.join(', ')}].`,
      { field: 'finish' },
    );
  }
  return finish || (entry.finishes[0] ?? null);
}
