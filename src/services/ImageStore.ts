import type { LocalFile } from './Files';

/**
 * Keeps queued frames and draft images across restarts. Persist the `key`, never a URI:
 * iOS moves the app's directory on each update.
 */
export interface ImageStore {
  save(key: string, image: LocalFile): Promise<void>;
  load(key: string): Promise<LocalFile | null>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}
