import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { getTier } from '../domain/grading';
import { getCardKey, isSameCard } from '../domain/scanStack';
import type {
  QueuePauseReason,
  Scan,
  ScannedCard,
  StackEntry,
} from '../types/scan';

interface ScanStackState {
  /** In the order of capture. */
  entries: StackEntry[];
  pauseReason: QueuePauseReason | null;
}

interface Repricing {
  entryIds: string[];
  /** Every card of those entries, by `getCardKey`. */
  cardsByKey: Record<string, ScannedCard>;
  priceDate: string | undefined;
}

type EntryAction<Fields> = PayloadAction<Fields & { entryId: string }>;

const initialState: ScanStackState = { entries: [], pauseReason: null };

function findEntry(
  state: ScanStackState,
  entryId: string,
): StackEntry | undefined {
  return state.entries.find(entry => entry.id === entryId);
}

export const scanStackSlice = createSlice({
  name: 'scanStack',
  initialState,
  reducers: {
    frameQueued(state, { payload: id }: PayloadAction<string>) {
      state.entries.push({
        id,
        status: 'pending',
        idempotencyKey: id,
        scanId: null,
        candidates: [],
        slabTier: null,
        card: null,
        refusal: null,
      });
    },
    scanReceived(
      state,
      {
        payload: { entryId, scan, priceDate },
      }: EntryAction<{ scan: Scan; priceDate?: string }>,
    ) {
      state.pauseReason = scan.isOverLimit ? 'limit' : null;
      const entry = findEntry(state, entryId);
      if (entry?.status !== 'pending') {
        return;
      }
      entry.scanId = scan.id;
      if (scan.status !== 'queued' && scan.status !== 'processing') {
        entry.status = scan.status;
        entry.candidates = scan.candidates;
        entry.priceDate = priceDate;
        entry.slabTier = scan.slab && getTier(scan.slab);
        entry.card = scan.status === 'matched' ? scan.candidates[0] : null;
      }
    },
    scanFailed(
      state,
      {
        payload: { entryId, refusal },
      }: EntryAction<Pick<StackEntry, 'refusal'>>,
    ) {
      const entry = findEntry(state, entryId);
      if (entry?.status === 'pending') {
        entry.status = 'failed';
        entry.refusal = refusal;
      }
    },
    scanRetried: {
      // The old key would replay the failure.
      prepare: (entryId: string) => ({
        payload: { entryId, idempotencyKey: nanoid() },
      }),
      reducer(
        state,
        {
          payload: { entryId, idempotencyKey },
        }: EntryAction<{ idempotencyKey: string }>,
      ) {
        const entry = findEntry(state, entryId);
        if (entry?.status === 'failed') {
          entry.status = 'pending';
          entry.idempotencyKey = idempotencyKey;
          entry.scanId = null;
          entry.refusal = null;
        }
      },
    },
    queuePaused(state, { payload }: PayloadAction<QueuePauseReason>) {
      state.pauseReason = payload;
    },
    cardChosen(
      state,
      { payload: { entryId, card } }: EntryAction<{ card: ScannedCard }>,
    ) {
      const entry = findEntry(state, entryId);
      if (!entry) {
        return;
      }
      if (!entry.card || !isSameCard(entry.card, card)) {
        entry.status = 'chosen';
      }
      entry.card = card;
    },
    entriesRepriced(
      state,
      {
        payload: { entryIds, cardsByKey, priceDate },
      }: PayloadAction<Repricing>,
    ) {
      const replaceCard = (card: ScannedCard): ScannedCard =>
        cardsByKey[getCardKey(card)] ?? card;
      for (const entry of state.entries.filter(({ id }) =>
        entryIds.includes(id),
      )) {
        entry.card = entry.card && replaceCard(entry.card);
        entry.candidates = entry.candidates.map(replaceCard);
        entry.priceDate = priceDate;
      }
    },
    entriesAdded(state, { payload: entries }: PayloadAction<StackEntry[]>) {
      state.entries.push(...entries);
    },
    entriesRemoved(state, { payload: entryIds }: PayloadAction<string[]>) {
      state.entries = state.entries.filter(
        entry => !entryIds.includes(entry.id),
      );
      if (!state.entries.some(entry => entry.status === 'pending')) {
        state.pauseReason = null;
      }
    },
  },
  selectors: {
    selectStackEntries: state => state.entries,
    selectStackSize: state => state.entries.length,
    selectStackEntry: findEntry,
    selectNextPendingScan: state =>
      state.entries.find(entry => entry.status === 'pending'),
    selectPauseReason: state => state.pauseReason,
  },
});

export const {
  frameQueued,
  scanReceived,
  scanFailed,
  scanRetried,
  queuePaused,
  cardChosen,
  entriesRepriced,
  entriesAdded,
  entriesRemoved,
} = scanStackSlice.actions;
export const {
  selectStackEntries,
  selectStackSize,
  selectStackEntry,
  selectNextPendingScan,
  selectPauseReason,
} = scanStackSlice.selectors;
