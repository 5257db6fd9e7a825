import { useState } from 'react';

export interface Disclosure {
  open: () => void;
  close: () => void;
  /** Spread onto a sheet. */
  sheetProps: { isVisible: boolean; onClose: () => void };
}

/** The open state of a sheet. */
export function useDisclosure(): Disclosure {
  const [isVisible, setIsVisible] = useState(false);
  const close = (): void => setIsVisible(false);
  return { open: () => setIsVisible(true), close, sheetProps: { isVisible, onClose: close } };
}
