import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

export interface SearchText {
  /** Spread into a `SearchField` or into a `Screen`'s `search`. */
  field: { value: string; onChangeText(text: string): void };
  /** The trimmed text once typing pauses, or undefined when it is empty. */
  q: string | undefined;
}

export function useSearchText(): SearchText {
  const [value, setValue] = useState('');
  const [settledText, setSettledText] = useState('');
  const text = value.trim();

  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return { field: { value, onChangeText: setValue }, q: (text && settledText) || undefined };
}
