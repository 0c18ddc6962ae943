import { type NamedArrays, readArrayFile, readFingerprint } from './array-file';

/** Keeps one index file in shared memory, and notices when any process has replaced it. */
export class IndexFileCache<Arrays extends NamedArrays> {
  private fingerprint: string | null = null;
  private content: Promise<Arrays | null> = Promise.resolve(null);

  constructor(private readonly filePath: string) {}

  /** Returns null while the file does not exist. */
  async getContent(): Promise<Arrays | null> {
    const fingerprint = await readFingerprint(this.filePath);
    if (fingerprint !== this.fingerprint) {
      this.fingerprint = fingerprint;
      this.content = readArrayFile<Arrays>(this.filePath).catch(error => {
        this.fingerprint = null;
        this.content = Promise.resolve(null);
        throw error;
      });
    }
    return this.content;
  }
}
