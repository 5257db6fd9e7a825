/** Something that left the app. On a phone it would have opened a system sheet or another app. */
export interface DeviceOutput {
  action: 'shareText' | 'shareFile' | 'print' | 'copy' | 'openUrl' | 'openSettings';
  text?: string;
  file?: {
    name: string;
    /** An object URL. A PDF's content is the HTML that a phone would render. */
    url: string;
  };
}

/** The simulated device's switches, for the dev panel and the browser tests. */
export interface DeviceControls {
  /** Oldest first, since the page loaded. */
  outputs: DeviceOutput[];
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
  isPermissionDenied(): boolean;
  setPermissionDenied(isDenied: boolean): void;
  /** Delivers an incoming link to the running app. */
  openLink(url: string): void;
}

declare global {
  interface Window {
    miftahDevice: DeviceControls;
  }
}
