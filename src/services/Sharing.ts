import type { LocalFile } from './Files';

export interface Sharing {
  /** Opens the system share sheet. Dismissing it is not an error. */
  shareFile(file: LocalFile): Promise<void>;
}
