import { useEffect, useState } from 'react';

/** Returns `value` once it has been unchanged for `delayMs`, and `initialValue` until then. */
export function useDebouncedValue<Value>(
  value: Value,
  delayMs: number,
  initialValue: Value = value,
): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
