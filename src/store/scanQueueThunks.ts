import { isTransientFailure, toApiFailure } from '../services/ApiFailure';
import type { Scan, StackEntry } from '../types/scan';
import { accountApi } from './accountApi';
import { type AppThunk, selectIsOnline } from './rootReducer';
import {
  queuePaused,
  scanFailed,
  scanReceived,
  selectNextPendingScan,
} from './scanStackSlice';
import { createSingleFlightThunk } from './singleFlight';
import { selectPriceDate } from './vaultApi';

const POLL_INTERVAL_MS = 400;

function updateRemainingScans(remainingScans: number | null): AppThunk {
  return async dispatch => {
    dispatch(
      accountApi.util.updateQueryData('getAccount', undefined, account => ({
        ...account,
        remainingScans,
      })),
    );
  };
}

/** Uploads the entry's frame, or polls if the server has it. */
function requestScan(entry: StackEntry): AppThunk<Scan> {
  return async (_dispatch, _getState, { apiClient, services }) => {
    if (entry.scanId) {
      await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
      return apiClient.sendRequest<Scan>({ url: `/scans/${entry.scanId}` });
    }
    const file = await services.imageStore.load(entry.id);
    if (!file) {
      throw new Error(`The ImageStore has no frame for key "${entry.id}".`);
    }
    return apiClient.sendRequest<Scan>({
      url: '/scans',
      method: 'POST',
      upload: { fieldName: 'image', file },
      idempotencyKey: entry.idempotencyKey,
    });
  };
}

/** Sends one request for `entry`, and resolves to whether the queue can continue. */
function advanceEntry(entry: StackEntry): AppThunk<boolean> {
  return async (dispatch, getState) => {
    const entryId = entry.id;
    const priceDate = selectPriceDate(getState());
    try {
      const scan = await dispatch(requestScan(entry));
      dispatch(scanReceived({ entryId, scan, priceDate }));
      await dispatch(updateRemainingScans(scan.remainingScans));
      return !scan.isOverLimit;
    } catch (error) {
      const failure = toApiFailure(error);
      if (failure.code === 'plan_limit') {
        dispatch(queuePaused('limit'));
        await dispatch(updateRemainingScans(0));
        return false;
      }
      // An error on the device, such as an unreadable file, must not block the later frames.
      if (failure.code === 'unexpected') {
        dispatch(scanFailed({ entryId, refusal: null }));
        return true;
      }
      // After a 401, the frame waits for the same user to sign in again.
      if (isTransientFailure(failure) || failure.statusCode === 401) {
        dispatch(queuePaused('connection'));
        return false;
      }
      dispatch(scanFailed({ entryId, refusal: failure }));
      return true;
    }
  };
}

function identifyPendingFrames(): AppThunk {
  return async (dispatch, getState) => {
    let canContinue = selectIsOnline(getState());
    while (canContinue) {
      const entry = selectNextPendingScan(getState());
      canContinue =
        entry !== undefined && (await dispatch(advanceEntry(entry)));
    }
  };
}

/** Identifies the pending frames one at a time, until none is left or the queue pauses. Never rejects. */
export const flushScanQueue = createSingleFlightThunk(identifyPendingFrames);
