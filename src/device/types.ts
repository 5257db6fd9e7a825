import type { ComponentType, Ref } from 'react';

export type Unsubscribe = () => void;

/**
 * A file in the app's private storage, as plain JSON. A photo stays until it is deleted; the system
 * may evict any other file when storage runs low.
 */
export interface StoredFile {
  /** Relative to the storage directory, whose absolute path changes when iOS updates the app. */
  path: string;
  /** The file name that the user or the server sees, with its extension. */
  name: string;
  mimeType: string;
}

export type PhotoSource = 'camera' | 'gallery';

export type PickPhotosResult =
  | { status: 'picked'; photos: StoredFile[] }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' };

export interface PhotoService {
  /**
   * Stores up to `limit` photos (one from the camera) as JPEGs of at most 1,600 px a side. The
   * caller deletes them with `files.deleteFile`. Rejects if the device has no camera.
   */
  pickPhotos(options: { source: PhotoSource; limit: number }): Promise<PickPhotosResult>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  name: string;
  mimeType: string;
}

export interface FileService {
  /** Returns a URI for an `Image` source. */
  getDisplayUri(file: StoredFile): string;
  /** Adds `file` to a multipart body under `fieldName`. Rejects if the file no longer exists. */
  appendToFormData(formData: FormData, fieldName: string, file: StoredFile): Promise<void>;
  /** Resolves also when the file does not exist. */
  deleteFile(file: StoredFile): Promise<void>;
  /** Opens the system picker for a CSV or XLSX file. Resolves to null if the user cancels. */
  pickSpreadsheet(): Promise<StoredFile | null>;
  /** Streams a GET response into the document cache. Rejects with `DownloadError`. */
  downloadFile(request: DownloadRequest): Promise<StoredFile>;
}

export interface PdfDescriptor {
  /** Identifies the document across restarts, for example `invoice-<id>`. */
  cacheKey: string;
  /** The file name, with its `.pdf` extension. */
  name: string;
}

export interface DocumentService {
  /** Renders self-contained HTML as an A4 PDF, replacing the one cached under `cacheKey`. */
  createPdf(options: PdfDescriptor & { html: string }): Promise<StoredFile>;
  findCachedPdf(descriptor: PdfDescriptor): Promise<StoredFile | null>;
  /** Opens the system print dialog. Resolves also when the user cancels. */
  printPdf(file: StoredFile): Promise<void>;
  /** Deletes cached PDFs, downloads and picked spreadsheets. Photos stay. */
  clearCache(): Promise<void>;
}

/** The share functions resolve also when the user dismisses the share sheet. */
export interface SharingService {
  shareText(message: string): Promise<void>;
  shareFile(file: StoredFile, message?: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface LinkService {
  /** Resolves to false if no app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  /** Resolves to false if the device cannot make calls. */
  dialPhoneNumber(phoneNumber: string): Promise<boolean>;
  openAppSettings(): Promise<void>;
  /** Returns the link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}

/** Matches the storage interface of redux-persist. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkService {
  /** Reports whether the server's `/health` is reachable: once known, then on each change. */
  subscribeToReachability(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Probes the server now, for example after a request failed, and notifies the listeners. */
  refreshReachability(): Promise<void>;
}

export type HapticFeedback = 'light' | 'selection' | 'success' | 'warning' | 'error';

export interface HapticService {
  triggerFeedback(feedback: HapticFeedback): void;
}

export interface CryptoService {
  generateUuid(): string;
  /** Returns the SHA-256 digest of UTF-8 `text` in lowercase hexadecimal. */
  hashSha256(text: string): Promise<string>;
}

export interface AppleCredential {
  idToken: string;
  authorizationCode: string;
  /** Apple sends the name only at the first authorization. */
  displayName: string | null;
}

/** The sign-in functions resolve to null if the user cancels. */
export interface IdentityService {
  /** True on iOS. Elsewhere Apple sign-in goes through `openAuthSession`. */
  isNativeAppleSignInAvailable(): Promise<boolean>;
  signInWithApple(hashedNonce: string): Promise<AppleCredential | null>;
  /** Opens the system browser and resolves to the URL, with its fragment, of the redirect. */
  openAuthSession(authorizationUrl: string, redirectUrl: string): Promise<string | null>;
}

export type LayoutDirection = 'ltr' | 'rtl';

export interface LocaleService {
  /** Returns the BCP 47 tag of the device's language, for example `ar-SA`. */
  getDeviceLocale(): string;
  /** Returns the direction in which the running app is laid out. */
  getLayoutDirection(): LayoutDirection;
  /**
   * Restarts the app in `direction` unless it is already laid out so. Flush persisted state first.
   * Safe to call at every launch: a restart that had no effect is not repeated.
   */
  applyLayoutDirection(direction: LayoutDirection): Promise<void>;
}

export interface LifecycleService {
  restartApp(): Promise<void>;
}

export interface SignaturePadHandle {
  clear(): void;
}

/** The pad fills its parent and draws dark ink on white in both themes. */
export interface SignaturePadProps {
  ref?: Ref<SignaturePadHandle>;
  accessibilityLabel: string;
  /** Receives a PNG data URL after each stroke, and null after `clear`. */
  onChange(pngDataUrl: string | null): void;
  /** Receives true when a stroke begins, and false when it ends. */
  onDrawingChange?(isDrawing: boolean): void;
}

/** The picker is a modal dialog, open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  /** The IANA zone in which the user reads and picks the date and time. */
  timeZone: string;
  locale: string;
  minimumDate?: Date;
  maximumDate?: Date;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface DeviceServices {
  photos: PhotoService;
  files: FileService;
  documents: DocumentService;
  sharing: SharingService;
  links: LinkService;
  storage: KeyValueStorage;
  /** Keychain or Keystore. Keys may contain only letters, digits, `.`, `-` and `_`. */
  secureStorage: KeyValueStorage;
  network: NetworkService;
  haptics: HapticService;
  crypto: CryptoService;
  identity: IdentityService;
  locale: LocaleService;
  lifecycle: LifecycleService;
  SignaturePad: ComponentType<SignaturePadProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
