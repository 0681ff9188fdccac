import { createContext, use, useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

interface EnclosingSheet {
  /** True once the sheet has slid in. */
  hasOpened: boolean;
  /** A sheet that is open above this one hides it from screen readers. */
  setIsCovered(isCovered: boolean): void;
}

export const SheetContext = createContext<EnclosingSheet | null>(null);

/**
 * Returns the input's `autoFocus` prop. In a sheet the input is focused once the sheet has opened instead,
 * since Android shows no keyboard for a window that is still being attached.
 */
export function useAutoFocus(input: RefObject<TextInput | null>, autoFocus = false): boolean {
  const sheet = use(SheetContext);
  const shouldFocus = autoFocus && sheet?.hasOpened;
  useEffect(() => {
    if (shouldFocus) input.current?.focus();
  }, [shouldFocus, input]);
  return autoFocus && !sheet;
}
