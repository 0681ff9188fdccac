import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

export interface Search {
  text: string;
  setText(text: string): void;
  /** The debounced text for the request, or undefined when it is blank. */
  query: string | undefined;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  return { text, setText, query: useDebouncedValue(text.trim()) || undefined };
}
