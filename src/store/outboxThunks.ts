import { isTransientFailure, toApiFailure } from '../services/ApiFailure';
import type { VaultWrite } from '../types/vault';
import { api } from './api';
import { createWriteRequest } from './outboxRequest';
import {
  selectNextPendingEntry,
  selectOutboxEntry,
  writeAttempted,
  writeQueued,
  writeRefused,
  writeRemoved,
  writeRequeued,
} from './outboxSlice';
import { type AppThunk, selectIsOnline } from './rootReducer';
import { createSingleFlightThunk } from './singleFlight';
import { copyInvalidated } from './vaultCopySlice';
import { applyWriteToCopy } from './vaultCopyThunks';

/** How long a form waits for the server before it leaves its write to the background. */
export const SUBMIT_TIMEOUT_MS = 5000;

export interface SubmitResult {
  key: string;
  /** False if the write is still in the outbox. */
  isSent: boolean;
}

function sendPendingWrites(): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    let hasResponse = false;
    let entry = selectNextPendingEntry(getState());
    while (entry) {
      const { key, write, wasAttempted } = entry;
      const { profileId } = getState().session;
      dispatch(writeAttempted(key));
      try {
        const response = await apiClient.sendRequest({
          ...createWriteRequest(write),
          idempotencyKey: key,
        });
        await dispatch(applyWriteToCopy(profileId, write, response));
        if (wasAttempted) {
          // A replayed response has the prices of the first attempt.
          dispatch(copyInvalidated());
        }
        dispatch(writeRemoved(key));
      } catch (error) {
        const failure = toApiFailure(error);
        // After a 401, the write waits for the same user to sign in again.
        if (isTransientFailure(failure) || failure.statusCode === 401) {
          break;
        }
        dispatch(writeRefused({ key, refusal: failure }));
      }
      hasResponse = true;
      entry = selectNextPendingEntry(getState());
    }
    // A refusal counts too: it can mean that another device changed the item.
    if (hasResponse) {
      dispatch(api.util.invalidateTags(['Vault']));
    }
  };
}

/** Sends the pending writes in order, up to the first that gets no definite answer. Never rejects. */
export const flushOutbox = createSingleFlightThunk(sendPendingWrites);

/** The flush continues in the background after the timeout. Offline, nothing is sent. */
function flushWithTimeout(): AppThunk {
  return async (dispatch, getState) => {
    if (selectIsOnline(getState())) {
      await Promise.race([
        dispatch(flushOutbox()),
        new Promise<void>(resolve => setTimeout(resolve, SUBMIT_TIMEOUT_MS)),
      ]);
    }
  };
}

/**
 * Stores `write` in the outbox and sends it if the device is online. If the server refuses it
 * within SUBMIT_TIMEOUT_MS, it leaves the outbox and the thunk rejects with the ApiFailure, since
 * the caller still has the user's input.
 */
export function submitVaultWrite(write: VaultWrite): AppThunk<SubmitResult> {
  return async (dispatch, getState) => {
    const { key } = dispatch(writeQueued(write)).payload;
    await dispatch(flushWithTimeout());
    const entry = selectOutboxEntry(getState(), key);
    if (entry?.refusal) {
      dispatch(writeRemoved(key));
      throw entry.refusal;
    }
    return { key, isSent: !entry };
  };
}

/** Cancels the write with `key` if the server cannot have it yet, and else queues `inverseWrite`. */
export function undoVaultWrite(
  key: string,
  inverseWrite: VaultWrite,
): AppThunk {
  return async (dispatch, getState) => {
    const entry = selectOutboxEntry(getState(), key);
    if (entry && !entry.wasAttempted) {
      dispatch(writeRemoved(key));
    } else {
      dispatch(writeQueued(inverseWrite));
    }
  };
}

/** Sends a refused write again. If it is refused again, it stays listed and the thunk rejects. */
export function retryVaultWrite(key: string): AppThunk {
  return async (dispatch, getState) => {
    dispatch(writeRequeued(key));
    await dispatch(flushWithTimeout());
    const refusal = selectOutboxEntry(getState(), key)?.refusal;
    if (refusal) {
      throw refusal;
    }
  };
}
