import { selectOutboxCount } from './outboxSlice';
import { selectDraftCount } from './postDraftsSlice';
import type { RootState } from './rootReducer';
import { selectStackSize } from './scanStackSlice';

/** One selector for each kind of work that exists only on this device. */
const UNSENT_COUNT_SELECTORS: Array<(state: RootState) => number> = [
  selectOutboxCount,
  selectStackSize,
  selectDraftCount,
];

/** Counts what signing out would lose. */
export function selectUnsentCount(state: RootState): number {
  return UNSENT_COUNT_SELECTORS.reduce(
    (sum, selectCount) => sum + selectCount(state),
    0,
  );
}
