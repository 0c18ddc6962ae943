import { nanoid } from '@reduxjs/toolkit';
import { groupDuplicates, toNewItem } from '../domain/scanStack';
import type { LocalFile } from '../services/Files';
import type { ScannedCard, ScannedCardQuery } from '../types/scan';
import type { VaultWrite } from '../types/vault';
import { type SubmitResult, submitVaultWrite } from './outboxThunks';
import type { AppThunk } from './rootReducer';
import { flushScanQueue } from './scanQueueThunks';
import {
  cardChosen,
  entriesAdded,
  entriesRemoved,
  frameQueued,
  selectStackEntries,
} from './scanStackSlice';

/** Resolves once `frame` is stored on the device. It is identified in the background. */
export function queueFrame(frame: LocalFile): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const entryId = nanoid();
    await services.imageStore.save(entryId, frame);
    dispatch(frameQueued(entryId));
    void dispatch(flushScanQueue());
  };
}

/** Sets the card of an entry, with the price of the requested finish and tier. */
export function correctEntry(
  entryId: string,
  params: ScannedCardQuery,
): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const card = await apiClient.sendRequest<ScannedCard>({
      url: '/scans/card',
      params,
    });
    dispatch(cardChosen({ entryId, card }));
  };
}

/** Removes entries and deletes their frames. Never rejects. */
export function removeStackEntries(entryIds: string[]): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(entriesRemoved(entryIds));
    await Promise.allSettled(
      entryIds.map(entryId => services.imageStore.remove(entryId)),
    );
  };
}

/** Submits `write`, which takes `entryIds` out of the stack. A refusal rejects and puts them back. */
export function submitStackWrite(
  write: VaultWrite,
  entryIds: string[],
): AppThunk<SubmitResult> {
  return async (dispatch, getState) => {
    const entries = selectStackEntries(getState()).filter(entry =>
      entryIds.includes(entry.id),
    );
    const submission = dispatch(submitVaultWrite(write));
    if (entries.length === 0) {
      return submission;
    }
    // The outbox holds the cards now. Left in the stack, they could be added twice after a restart.
    dispatch(entriesRemoved(entryIds));
    try {
      const result = await submission;
      await dispatch(removeStackEntries(entryIds));
      return result;
    } catch (refusal) {
      dispatch(entriesAdded(entries));
      throw refusal;
    }
  };
}

/** Moves every entry that has a card to the vault. */
export function addStackToVault(acquiredAt: string): AppThunk<SubmitResult> {
  return (dispatch, getState) => {
    const entries = selectStackEntries(getState()).filter(entry => entry.card);
    const entryIds = entries.map(entry => entry.id);
    const items = groupDuplicates(entries).map(group =>
      toNewItem(group, acquiredAt),
    );
    return dispatch(submitStackWrite({ type: 'add', items }, entryIds));
  };
}
