import { useRef, useState, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { DevPanel } from './DevPanel';
import { TOKENS_KEY } from './storageKeys';

const SESSION_KEYS = ['persist:session', 'persist:cache', 'persist:drafts'];

/** The app runs in an iframe, so that its sheets and `Dimensions` see a phone-sized window. */
export function PhoneFrame({ serverUrl }: { serverUrl: string }): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [appPath, setAppPath] = useState<string | null>(window.location.pathname);

  function relaunchWithTokens(tokensJson: string): void {
    // The running app must be gone before its storage changes.
    flushSync(() => setAppPath(null));
    SESSION_KEYS.forEach(key => localStorage.removeItem(key));
    localStorage.setItem(TOKENS_KEY, tokensJson);
    setAppPath('/');
  }

  return (
    <div className="desktop">
      <div className="phone">
        {appPath && <iframe ref={frameRef} title="Miftah" src={appPath} allow="clipboard-write" />}
      </div>
      <DevPanel
        serverUrl={serverUrl}
        onSignedIn={relaunchWithTokens}
        getDeviceControls={() => frameRef.current?.contentWindow?.miftahDevice}
      />
    </div>
  );
}
