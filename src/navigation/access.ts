import type { ComponentType } from 'react';
import type { Role } from '../services/api/generated';
import { screens } from './screens';
import type { ScreenAccess, ScreenName } from './types';

function isAllowed(access: ScreenAccess, isSignedIn: boolean, roles: readonly Role[]): boolean {
  if (access === 'signedOut') return !isSignedIn;
  return isSignedIn && (access === 'signedIn' || access.some(role => roles.includes(role)));
}

export function listAccessibleScreens(isSignedIn: boolean, roles: readonly Role[]): ScreenName[] {
  return Object.entries(screens)
    .filter(([, screen]) => isAllowed(screen.access, isSignedIn, roles))
    .map(([name]) => name as ScreenName);
}

/** Each area's registry checks its components' params, so the navigators need not. */
export function getScreenComponent(name: ScreenName): ComponentType {
  return screens[name].component as ComponentType;
}
