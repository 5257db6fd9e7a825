import { useEffect, useLayoutEffect, useState } from 'react';

interface ModalPresentation {
  isMounted: boolean;
  isPresented: boolean;
  setIsOnScreen: (isOnScreen: boolean) => void;
}

let closingModalCount = 0;
const pendingPresentations = new Set<() => void>();

function flushPresentations(): void {
  if (closingModalCount > 0) return;
  pendingPresentations.forEach(presentModal => presentModal());
  pendingPresentations.clear();
}

/**
 * Delays a modal until every closing modal is gone, because iOS drops a presentation that starts
 * during a dismissal. Callers can close one modal and open another in the same update.
 */
export function useModalPresentation(isVisible: boolean): ModalPresentation {
  const [isAllowed, setIsAllowed] = useState(false);
  const [isOnScreen, setIsOnScreen] = useState(false);
  const isClosing = isOnScreen && !isVisible;

  // A layout effect, so that it runs before the passive effect of a modal opened in this commit.
  useLayoutEffect(() => {
    if (!isClosing) return undefined;
    closingModalCount += 1;
    return () => {
      closingModalCount -= 1;
      flushPresentations();
    };
  }, [isClosing]);

  useEffect(() => {
    if (!isVisible) return undefined;
    const presentModal = (): void => setIsAllowed(true);
    pendingPresentations.add(presentModal);
    flushPresentations();
    return () => {
      pendingPresentations.delete(presentModal);
      setIsAllowed(false);
    };
  }, [isVisible]);

  return { isMounted: isVisible || isOnScreen, isPresented: isVisible && isAllowed, setIsOnScreen };
}
