interface CacheEntry<Value> {
  revision: number;
  value: Promise<Value>;
  loadedValue?: Value;
}

/** Holds the value of the newest revision. Concurrent callers share one load. */
export class RevisionCache<Value> {
  private entry?: CacheEntry<Value>;

  constructor(private readonly loadValue: () => Promise<Value>) {}

  /** Returns a value that is at least as new as `revision`. A failed load is not cached. */
  getValue(revision: number): Promise<Value> {
    if (!this.entry || this.entry.revision < revision) {
      this.entry = this.startLoad(revision);
    }
    return this.entry.value;
  }

  /** Like `getValue`, but neither starts a load nor waits for one. */
  findLoadedValue(revision: number): Value | undefined {
    return this.entry && this.entry.revision >= revision
      ? this.entry.loadedValue
      : undefined;
  }

  private startLoad(revision: number): CacheEntry<Value> {
    const entry: CacheEntry<Value> = { revision, value: this.loadValue() };
    entry.value.then(
      value => {
        entry.loadedValue = value;
      },
      () => {
        this.entry = this.entry === entry ? undefined : this.entry;
      },
    );
    return entry;
  }
}
