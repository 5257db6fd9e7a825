import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

export interface SearchText {
  /** Spread into a `SearchField` or into a `Screen`'s `search`. */
  field: { value: string; onChangeText(text: string): void };
  /** The trimmed text once typing pauses, or undefined when it is empty. */
  q: string | undefined;
}

export function useSearchText(initialText = ''): SearchText {
  const [value, setValue] = useState(initialText);
  const text = value.trim();
  const settledText = useDebouncedValue(text);

  return { field: { value, onChangeText: setValue }, q: (text && settledText) || undefined };
}
