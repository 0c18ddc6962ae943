import { useMemo } from 'react';
import { useAppSelector } from '../store/hooks';
import { type OutboxEntry, selectOutboxEntries } from '../store/outboxSlice';
import { useDebouncedValue } from './useDebouncedValue';

const DISPLAY_DELAY_MS = 500;

/** Returns the writes to show. One that the server answers quickly never flashes up as pending. */
export function useOutboxEntries(): OutboxEntry[] {
  const entries = useAppSelector(selectOutboxEntries);
  const delayedEntries = useDebouncedValue(entries, DISPLAY_DELAY_MS);
  return useMemo(() => {
    const delayedKeys = new Set(delayedEntries.map(entry => entry.key));
    return entries.filter(entry => delayedKeys.has(entry.key));
  }, [entries, delayedEntries]);
}
