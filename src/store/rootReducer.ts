import {
  combineReducers,
  createAction,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api, type ThunkDependencies } from './api';
import { outboxSlice } from './outboxSlice';
import { postDraftsSlice } from './postDraftsSlice';
import { scanStackSlice } from './scanStackSlice';
import { gradingFeeSlice } from './gradingFeeSlice';
import { sessionSlice } from './sessionSlice';
import { shownAlertsSlice } from './shownAlertsSlice';
import { vaultCopySlice } from './vaultCopySlice';

/** Each of these slices is stored on the device under its name. */
export const persistedReducers = {
  session: sessionSlice.reducer,
  gradingFee: gradingFeeSlice.reducer,
  outbox: outboxSlice.reducer,
  postDrafts: postDraftsSlice.reducer,
  scanStack: scanStackSlice.reducer,
  shownAlerts: shownAlertsSlice.reducer,
  vaultCopy: vaultCopySlice.reducer,
};

const combinedReducer = combineReducers({
  ...persistedReducers,
  api: api.reducer,
});

export type RootState = ReturnType<typeof combinedReducer>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export const userDataCleared = createAction('userData/cleared');

export function rootReducer(
  state: Partial<RootState> | undefined,
  action: UnknownAction,
): RootState {
  // The query cache has its own reset action, which also stops its timers.
  return combinedReducer(
    userDataCleared.match(action) ? { api: state?.api } : state,
    action,
  );
}

export function selectIsOnline(state: RootState): boolean {
  return state.api.config.online;
}

export function selectIsInForeground(state: RootState): boolean {
  return state.api.config.focused;
}
