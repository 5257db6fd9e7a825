import { createHash, randomUUID } from 'node:crypto';
import { useImperativeHandle, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type {
  DateTimePickerProps,
  DeviceServices,
  KeyValueStorage,
  PdfDescriptor,
  SignaturePadProps,
  StoredFile,
} from '../../src/device';

const FAKE_SIGNATURE = 'data:image/png;base64,c2lnbmF0dXJl';

export interface FakeDeviceServices extends DeviceServices {
  /** Notifies the reachability listeners. The fake starts online. */
  setOnline(isOnline: boolean): void;
  /** Delivers an incoming link to the running app. */
  emitUrl(url: string): void;
}

export function buildStoredPhoto(): StoredFile {
  const name = `${randomUUID()}.jpg`;
  return { path: `photos/${name}`, name, mimeType: 'image/jpeg' };
}

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
}

/** A press draws `FAKE_SIGNATURE`. */
function FakeSignaturePad({ ref, accessibilityLabel, onChange }: SignaturePadProps): ReactElement {
  useImperativeHandle(ref, () => ({ clear: () => onChange(null) }));
  return (
    <Pressable accessibilityLabel={accessibilityLabel} onPress={() => onChange(FAKE_SIGNATURE)} />
  );
}

/** Driven with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return <View testID="date-time-picker" {...props} />;
}

/** Returns in-memory services. Functions that reach outside the app are Jest mocks. */
export function createFakeDeviceServices(): FakeDeviceServices {
  const reachabilityListeners = new Set<(isOnline: boolean) => void>();
  const urlListeners = new Set<(url: string) => void>();
  const cachedPdfs = new Map<string, StoredFile>();
  let isOnline = true;

  return {
    photos: {
      pickPhotos: jest.fn(async () => ({ status: 'picked', photos: [buildStoredPhoto()] })),
    },
    files: {
      getDisplayUri: file => `file:///${file.path}`,
      appendToFormData: jest.fn(async (formData, fieldName, file) =>
        formData.append(fieldName, file.path),
      ),
      deleteFile: jest.fn(async () => {}),
      pickSpreadsheet: jest.fn(async () => null),
      downloadFile: jest.fn(async ({ name, mimeType }) => ({ path: name, name, mimeType })),
    },
    documents: {
      createPdf: jest.fn(async ({ cacheKey, name }: PdfDescriptor) => {
        const file = { path: cacheKey, name, mimeType: 'application/pdf' };
        cachedPdfs.set(cacheKey, file);
        return file;
      }),
      findCachedPdf: jest.fn(async ({ cacheKey }) => cachedPdfs.get(cacheKey) ?? null),
      printPdf: jest.fn(async () => {}),
      clearCache: jest.fn(async () => cachedPdfs.clear()),
    },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      copyText: jest.fn(async () => {}),
    },
    links: {
      openUrl: jest.fn(async () => true),
      dialPhoneNumber: jest.fn(async () => true),
      openAppSettings: jest.fn(async () => {}),
      getInitialUrl: jest.fn(async () => null),
      subscribeToUrls: listener => {
        urlListeners.add(listener);
        return () => urlListeners.delete(listener);
      },
    },
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: {
      subscribeToReachability: listener => {
        reachabilityListeners.add(listener);
        listener(isOnline);
        return () => reachabilityListeners.delete(listener);
      },
      refreshReachability: jest.fn(async () => {}),
    },
    haptics: { triggerFeedback: jest.fn() },
    crypto: {
      generateUuid: () => randomUUID(),
      hashSha256: async text => createHash('sha256').update(text).digest('hex'),
    },
    identity: {
      isNativeAppleSignInAvailable: jest.fn(async () => false),
      signInWithApple: jest.fn(async () => null),
      openAuthSession: jest.fn(async () => null),
    },
    locale: {
      getDeviceLocale: jest.fn(() => 'en-US'),
      getLayoutDirection: jest.fn(() => 'ltr'),
      applyLayoutDirection: jest.fn(async () => {}),
    },
    lifecycle: { restartApp: jest.fn(async () => {}) },
    SignaturePad: FakeSignaturePad,
    DateTimePicker: FakeDateTimePicker,
    setOnline: nextIsOnline => {
      isOnline = nextIsOnline;
      reachabilityListeners.forEach(listener => listener(isOnline));
    },
    emitUrl: url => urlListeners.forEach(listener => listener(url)),
  };
}
