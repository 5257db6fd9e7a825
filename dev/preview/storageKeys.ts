import { TOKEN_STORAGE_KEY } from '../../src/services/session/TokenStore';

/** The localStorage key that overrides the server's address. Each browser test worker sets it. */
export const SERVER_URL_KEY = 'preview:serverUrl';

/** The localStorage key under which the browser's secure storage holds the app's tokens. */
export const TOKENS_KEY = `secure:${TOKEN_STORAGE_KEY}`;
