import type { Unsubscribe } from '../../../src/device';
import type { DeviceControls } from './types';

// The switches are kept in sessionStorage so that they survive a reload.
const OFFLINE_KEY = 'device:offline';
const PERMISSION_DENIED_KEY = 'device:permissionDenied';

const urlListeners = new Set<(url: string) => void>();

export const deviceControls: DeviceControls = {
  outputs: [],
  isOnline: () => sessionStorage.getItem(OFFLINE_KEY) !== 'true',
  setOnline: isOnline => {
    sessionStorage.setItem(OFFLINE_KEY, String(!isOnline));
    window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
  },
  isPermissionDenied: () => sessionStorage.getItem(PERMISSION_DENIED_KEY) === 'true',
  setPermissionDenied: isDenied => sessionStorage.setItem(PERMISSION_DENIED_KEY, String(isDenied)),
  openLink: url => urlListeners.forEach(listener => listener(url)),
};

export function subscribeToUrls(listener: (url: string) => void): Unsubscribe {
  urlListeners.add(listener);
  return () => urlListeners.delete(listener);
}
