import { createContext, useCallback, useContext } from 'react';
import type { ScreenName } from './types';

export const AccessibleScreensContext = createContext<readonly ScreenName[]>([]);

/** Returns a function that tells whether the user may open a screen. Hide links for which it fails. */
export function useCanOpen(): (name: ScreenName) => boolean {
  const accessibleScreens = useContext(AccessibleScreensContext);
  return useCallback(name => accessibleScreens.includes(name), [accessibleScreens]);
}
