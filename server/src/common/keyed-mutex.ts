/** Runs the operations of one key in turn, and those of different keys concurrently. */
export class KeyedMutex {
  private readonly lastOperationByKey = new Map<string, Promise<unknown>>();

  async runExclusive<Result>(
    key: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = Promise.allSettled([this.lastOperationByKey.get(key)]).then(
      operation,
    );
    this.lastOperationByKey.set(key, result);
    try {
      return await result;
    } finally {
      if (this.lastOperationByKey.get(key) === result) {
        this.lastOperationByKey.delete(key);
      }
    }
  }
}
