import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiFailure } from '../services/ApiFailure';
import type { VaultWrite } from '../types/vault';

export interface OutboxEntry {
  /** The Idempotency-Key of every attempt, so that the server applies the write once. */
  key: string;
  write: VaultWrite;
  /** If true, the server may have applied the write although no response arrived. */
  wasAttempted: boolean;
  /** A refused write is not sent again until the user retries it. */
  refusal: ApiFailure | null;
}

interface OutboxState {
  /** Oldest first. */
  entries: OutboxEntry[];
}

const initialState: OutboxState = { entries: [] };

function updateEntry(
  state: OutboxState,
  key: string,
  changes: Partial<OutboxEntry>,
): OutboxState {
  return {
    entries: state.entries.map(entry =>
      entry.key === key ? { ...entry, ...changes } : entry,
    ),
  };
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    writeQueued: {
      prepare: (write: VaultWrite) => ({
        payload: { key: nanoid(), write, wasAttempted: false, refusal: null },
      }),
      reducer: (state, action: PayloadAction<OutboxEntry>) => {
        state.entries.push(action.payload);
      },
    },
    writeAttempted: (state, { payload: key }: PayloadAction<string>) =>
      updateEntry(state, key, { wasAttempted: true }),
    writeRefused: (
      state,
      { payload }: PayloadAction<{ key: string; refusal: ApiFailure }>,
    ) => updateEntry(state, payload.key, { refusal: payload.refusal }),
    writeRequeued: (state, { payload: key }: PayloadAction<string>) =>
      updateEntry(state, key, { refusal: null, wasAttempted: false }),
    writeRemoved: (state, { payload: key }: PayloadAction<string>) => ({
      entries: state.entries.filter(entry => entry.key !== key),
    }),
  },
  selectors: {
    selectOutboxEntries: state => state.entries,
    selectOutboxCount: state => state.entries.length,
    selectOutboxEntry: (state, key: string) =>
      state.entries.find(entry => entry.key === key),
    selectNextPendingEntry: state =>
      state.entries.find(entry => !entry.refusal),
  },
});

export const {
  writeQueued,
  writeAttempted,
  writeRefused,
  writeRequeued,
  writeRemoved,
} = outboxSlice.actions;
export const {
  selectOutboxEntries,
  selectOutboxCount,
  selectOutboxEntry,
  selectNextPendingEntry,
} = outboxSlice.selectors;
