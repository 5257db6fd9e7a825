import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Returns `value` once it has stopped changing, as when typing pauses. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [settledValue, setSettledValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return settledValue;
}
