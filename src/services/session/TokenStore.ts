import type { KeyValueStorage } from '../../device';

export interface Tokens {
  access_token: string;
  refresh_token: string;
}

export const TOKEN_STORAGE_KEY = 'miftah.tokens';

/** Holds the session's tokens in memory and mirrors them to secure storage. */
export class TokenStore {
  private tokens: Tokens | null = null;
  private sessionId = 0;

  constructor(private readonly secureStorage: KeyValueStorage) {}

  getTokens(): Tokens | null {
    return this.tokens;
  }

  /** Changes at sign-out, so that a request of one user is never repeated as the next user. */
  getSessionId(): number {
    return this.sessionId;
  }

  async loadTokens(): Promise<void> {
    try {
      this.tokens = JSON.parse((await this.secureStorage.getItem(TOKEN_STORAGE_KEY)) ?? 'null');
    } catch {
      // The Keystore cannot decrypt an entry that was restored from another device's backup.
      this.tokens = null;
    }
  }

  async saveTokens({ access_token, refresh_token }: Tokens): Promise<void> {
    this.tokens = { access_token, refresh_token };
    await this.secureStorage.setItem(TOKEN_STORAGE_KEY, JSON.stringify(this.tokens));
  }

  async clearTokens(): Promise<void> {
    this.tokens = null;
    this.sessionId += 1;
    await this.secureStorage.removeItem(TOKEN_STORAGE_KEY);
  }
}
