import { useEffect, useState } from 'react';

export function useDebouncedValue<TValue>(value: TValue, delayMs = 200): TValue {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
