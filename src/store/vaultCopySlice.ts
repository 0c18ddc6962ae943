import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { VaultSummary } from '../types/vault';

export interface CopyDownload {
  /** The summary at `startTime`. Another summary means that the vault has changed since. */
  summary: VaultSummary;
  startTime: number;
  /** Before this time, a changed summary alone starts no other download. */
  expiryTime: number;
  /** The copy's `invalidationCount` at `startTime`. */
  invalidationCount: number;
  /** The number of items downloaded, for each list that has more. */
  partialCounts: { owned?: number; sold?: number };
}

/** The index of the vault's offline copy. Its items stay in storage until a screen needs them. */
export interface VaultCopyState {
  /** Oldest first. A later chunk overrides an earlier one. */
  chunkKeys: string[];
  /** Null until a download completes. */
  download: CopyDownload | null;
  /** Counts the changes that only a download can bring to the copy. */
  invalidationCount: number;
  /** After a failed download, no other starts before this time. */
  retryTime: number;
}

interface DownloadResult {
  download: CopyDownload;
  chunkKeys: string[];
  /** The chunks that existed when the download started. */
  replacedKeys: string[];
}

const initialState: VaultCopyState = {
  chunkKeys: [],
  download: null,
  invalidationCount: 0,
  retryTime: 0,
};

export const vaultCopySlice = createSlice({
  name: 'vaultCopy',
  initialState,
  reducers: {
    copyDownloaded(state, { payload }: PayloadAction<DownloadResult>) {
      const laterKeys = state.chunkKeys.filter(
        key => !payload.replacedKeys.includes(key),
      );
      state.chunkKeys = [...payload.chunkKeys, ...laterKeys];
      state.download = payload.download;
    },
    chunkAppended(state, { payload: chunkKey }: PayloadAction<string>) {
      state.chunkKeys.push(chunkKey);
    },
    downloadFailed(state, { payload: retryTime }: PayloadAction<number>) {
      state.retryTime = retryTime;
    },
    copyInvalidated(state) {
      state.invalidationCount++;
    },
    copyDiscarded: () => initialState,
  },
  selectors: { selectVaultCopy: state => state },
});

export const {
  copyDownloaded,
  chunkAppended,
  downloadFailed,
  copyInvalidated,
  copyDiscarded,
} = vaultCopySlice.actions;
export const { selectVaultCopy } = vaultCopySlice.selectors;
