const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Returns the delay after `failureCount` consecutive failures. Jitter spreads out the devices. */
export function calculateBackoffMs(failureCount: number): number {
  const ceiling = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return ceiling * (0.5 + Math.random() / 2);
}
