import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParamList } from './types';

/** Navigates from outside a screen, for example from a link or a toast. */
export const navigationRef = createNavigationContainerRef<RootParamList>();
