import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
} from 'react';
import type { TextInput } from 'react-native';

type InputRef = RefObject<TextInput | null>;

const FocusOrderContext = createContext<Set<InputRef> | null>(null);

/** Lets the keyboard's next key move through the text fields inside it, in the order that they mounted. */
export function FocusOrder({ children }: PropsWithChildren): ReactElement {
  const [inputs] = useState(() => new Set<InputRef>());
  return <FocusOrderContext value={inputs}>{children}</FocusOrderContext>;
}

/** Registers an input. The returned function focuses the next one, or hides the keyboard after the last. */
export function useFocusNext(input: InputRef): () => void {
  const inputs = use(FocusOrderContext);
  useEffect(() => {
    inputs?.add(input);
    return () => void inputs?.delete(input);
  }, [inputs, input]);

  return () => {
    const orderedInputs = [...(inputs ?? [])];
    const nextInput = orderedInputs[orderedInputs.indexOf(input) + 1];
    if (nextInput) nextInput.current?.focus();
    else input.current?.blur();
  };
}
