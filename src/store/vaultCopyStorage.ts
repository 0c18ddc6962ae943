import { nanoid } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { VaultItem } from '../types/vault';

const CHUNK_KEY_PREFIX = 'vaultCopy/v1/';

/** One page of a download, or the result of one write. Android cannot read a value above about 2 MB. */
export interface CopyChunk {
  items: VaultItem[];
  removedItemId?: string;
}

/** Resolves to the new chunk's key. */
export async function saveChunk(
  storage: KeyValueStorage,
  chunk: CopyChunk,
): Promise<string> {
  const key = CHUNK_KEY_PREFIX + nanoid();
  await storage.setItem(key, JSON.stringify(chunk));
  return key;
}

/** Reads one chunk at a time, so that parsing never blocks the screen for long. */
export async function loadItems(
  storage: KeyValueStorage,
  chunkKeys: string[],
): Promise<VaultItem[]> {
  const itemsById = new Map<string, VaultItem>();
  for (const key of chunkKeys) {
    const json = await storage.getItem(key);
    if (json === null) {
      throw new Error(`Storage has no value for key "${key}".`);
    }
    const { items, removedItemId }: CopyChunk = JSON.parse(json);
    items.forEach(item => itemsById.set(item.id, item));
    if (removedItemId) {
      itemsById.delete(removedItemId);
    }
  }
  return [...itemsById.values()];
}

/** Includes the chunks of an interrupted download. */
export async function listStoredChunkKeys(
  storage: KeyValueStorage,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(CHUNK_KEY_PREFIX));
}
