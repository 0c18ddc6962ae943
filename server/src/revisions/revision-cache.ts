/** Holds the value of the newest revision. Concurrent callers share one load. */
export class RevisionCache<Value> {
  private entry?: { revision: number; value: Promise<Value> };

  constructor(private readonly loadValue: () => Promise<Value>) {}

  /** Returns a value that is at least as new as `revision`. A failed load is not cached. */
  getValue(revision: number): Promise<Value> {
    if (!this.entry || this.entry.revision < revision) {
      const value = this.loadValue().catch(error => {
        this.entry = undefined;
        throw error;
      });
      this.entry = { revision, value };
    }
    return this.entry.value;
  }
}
