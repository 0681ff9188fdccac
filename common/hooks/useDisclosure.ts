import { useState } from 'react';

export interface Disclosure {
  isOpen: boolean;
  open(): void;
  close(): void;
}

export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
