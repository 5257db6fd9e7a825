import type { IdentityService } from '../../../src/device';

const POLL_INTERVAL_MS = 200;

/**
 * The popup's address is unreadable across origins, so the dev server's page at `redirectUrl`
 * posts its own URL to the opener.
 */
function openAuthSession(authorizationUrl: string, redirectUrl: string): Promise<string | null> {
  const popup = window.open(authorizationUrl, 'auth-session', 'width=420,height=640');

  return new Promise(resolve => {
    const pollTimer = setInterval(() => {
      if (!popup || popup.closed) {
        finishSession(null);
      }
    }, POLL_INTERVAL_MS);

    function handleMessage({ source, data }: MessageEvent<unknown>): void {
      if (source === popup && typeof data === 'string' && data.startsWith(redirectUrl)) {
        finishSession(data);
      }
    }

    function finishSession(url: string | null): void {
      clearInterval(pollTimer);
      window.removeEventListener('message', handleMessage);
      popup?.close();
      resolve(url);
    }

    window.addEventListener('message', handleMessage);
  });
}

export const identity: IdentityService = {
  isNativeAppleSignInAvailable: async () => false,
  signInWithApple: () => Promise.reject(new Error('native Apple sign-in requires iOS')),
  openAuthSession,
};
