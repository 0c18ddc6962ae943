import {
  getCardKey,
  hasStalePrices,
  listEntryCards,
} from '../domain/scanStack';
import type { ApiClient } from '../services/ApiClient';
import { toApiFailure } from '../services/ApiFailure';
import type { ScannedCard, StackEntry } from '../types/scan';
import type { AppThunk, RootState } from './rootReducer';
import { entriesRepriced, selectStackEntries } from './scanStackSlice';
import { createSingleFlightThunk } from './singleFlight';
import { selectPriceDate } from './vaultApi';

// Each update writes the whole stack to storage.
const ENTRIES_PER_UPDATE = 20;

function selectStaleEntries(state: RootState): StackEntry[] {
  const priceDate = selectPriceDate(state);
  return selectStackEntries(state).filter(entry =>
    hasStalePrices(entry, priceDate),
  );
}

export function selectHasStalePrices(state: RootState): boolean {
  return selectStaleEntries(state).length > 0;
}

async function fetchCard(
  apiClient: ApiClient,
  card: ScannedCard,
): Promise<ScannedCard> {
  const { refId, finish, tier } = card;
  try {
    return await apiClient.sendRequest<ScannedCard>({
      url: '/scans/card',
      params: { refId, finish, tier },
    });
  } catch (error) {
    // A catalog load can remove a card or a finish.
    if (toApiFailure(error).code === 'not_found') {
      return { ...card, price: null, rawPrice: null };
    }
    throw error;
  }
}

/** Requests each distinct card once, and only the cards of one entry at a time. */
async function fetchEntryCards(
  apiClient: ApiClient,
  entries: StackEntry[],
): Promise<Record<string, ScannedCard>> {
  const cardsByKey: Record<string, ScannedCard> = {};
  for (const entry of entries) {
    const distinctCards = new Map(
      listEntryCards(entry).map(card => [getCardKey(card), card]),
    );
    await Promise.all(
      [...distinctCards].map(async ([key, card]) => {
        cardsByKey[key] ??= await fetchCard(apiClient, card);
      }),
    );
  }
  return cardsByKey;
}

function repriceStaleEntries(): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    while (selectHasStalePrices(getState())) {
      const priceDate = selectPriceDate(getState());
      // Scan shows the newest entries.
      const entries = selectStaleEntries(getState()).slice(-ENTRIES_PER_UPDATE);
      const cardsByKey = await fetchEntryCards(apiClient, entries).catch(
        () => null,
      );
      if (!cardsByKey) {
        return;
      }
      const entryIds = entries.map(entry => entry.id);
      dispatch(entriesRepriced({ entryIds, cardsByKey, priceDate }));
    }
  };
}

/** Gives the stack the prices of the newest market day, up to the first failed request. Never rejects. */
export const repriceStack = createSingleFlightThunk(repriceStaleEntries);
