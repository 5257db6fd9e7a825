import './device.css';

import type {
  DeviceServices,
  KeyValueStorage,
  LinkService,
  LocaleService,
} from '../../../src/device';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserSignaturePad } from './BrowserSignaturePad';
import { deviceControls, subscribeToUrls } from './deviceControls';
import { createDocumentService, createFileService, createSharingService } from './files';
import { FileStore } from './FileStore';
import { identity } from './identity';
import { createNetworkService } from './network';
import { reportOutput } from './outputNotice';
import { createPhotoService } from './photos';

export { deviceControls };

const DIRECTION_KEY = 'device:direction';

function createStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
  };
}

/** Like a phone, a restart opens the app without the link that launched it. */
async function restartApp(): Promise<void> {
  window.history.replaceState(null, '', `/${window.location.search}`);
  window.location.reload();
}

async function openUrl(url: string): Promise<boolean> {
  reportOutput({ action: 'openUrl', text: url });
  return true;
}

function createLinkService(): LinkService {
  const initialUrl = window.location.pathname === '/' ? null : window.location.href;
  return {
    openUrl,
    dialPhoneNumber: phoneNumber => openUrl(`tel:${phoneNumber}`),
    openAppSettings: async () => reportOutput({ action: 'openSettings' }),
    getInitialUrl: async () => initialUrl,
    subscribeToUrls,
  };
}

function createLocaleService(): LocaleService {
  const deviceDirection = navigator.language.startsWith('ar') ? 'rtl' : 'ltr';
  const currentDirection =
    (localStorage.getItem(DIRECTION_KEY) ?? deviceDirection) === 'rtl' ? 'rtl' : 'ltr';
  return {
    getDeviceLocale: () => navigator.language,
    getLayoutDirection: () => currentDirection,
    async applyLayoutDirection(direction) {
      localStorage.setItem(DIRECTION_KEY, direction);
      if (direction !== currentDirection) {
        window.location.reload();
      }
    },
  };
}

async function hashSha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
}

export async function createBrowserDeviceServices({
  apiBaseUrl,
}: {
  apiBaseUrl: string;
}): Promise<DeviceServices> {
  const fileStore = await FileStore.open();
  const locale = createLocaleService();
  document.documentElement.dir = locale.getLayoutDirection();
  window.miftahDevice = deviceControls;

  return {
    photos: createPhotoService(fileStore),
    files: createFileService(fileStore),
    documents: createDocumentService(fileStore),
    sharing: createSharingService(fileStore),
    links: createLinkService(),
    storage: createStorage(''),
    secureStorage: createStorage('secure:'),
    network: createNetworkService(apiBaseUrl),
    haptics: { triggerFeedback: () => undefined },
    crypto: { generateUuid: () => crypto.randomUUID(), hashSha256 },
    identity,
    locale,
    lifecycle: { restartApp },
    SignaturePad: BrowserSignaturePad,
    DateTimePicker: BrowserDateTimePicker,
  };
}
