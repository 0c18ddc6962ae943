/** Maps each key to a list of distinct values. */
export class MultiMap<Key, Value> {
  private readonly valuesByKey = new Map<Key, Value[]>();

  addValue(key: Key, value: Value): void {
    const values = this.valuesByKey.get(key);
    if (!values) {
      this.valuesByKey.set(key, [value]);
    } else if (!values.includes(value)) {
      values.push(value);
    }
  }

  getValues(key: Key): readonly Value[] {
    return this.valuesByKey.get(key) ?? [];
  }
}
