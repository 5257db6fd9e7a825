/** After this time an identical request counts as a new submission, not as a retry. */
const RETRY_WINDOW_MS = 10 * 60_000;

/**
 * Remembers the key of each POST whose outcome is unknown, so that the server recognizes the
 * user's retry of a request that timed out after it was committed.
 */
export class IdempotencyKeys {
  private readonly unresolved = new Map<string, { key: string; lastUsedAt: number }>();

  constructor(private readonly generateKey: () => string) {}

  acquireKey(fingerprint: string): string {
    const previous = this.unresolved.get(fingerprint);
    const isRetry = previous !== undefined && Date.now() - previous.lastUsedAt < RETRY_WINDOW_MS;
    const key = isRetry ? previous.key : this.generateKey();
    this.unresolved.set(fingerprint, { key, lastUsedAt: Date.now() });
    return key;
  }

  releaseKey(fingerprint: string): void {
    this.unresolved.delete(fingerprint);
  }
}
