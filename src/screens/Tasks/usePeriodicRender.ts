import { useEffect, useReducer } from 'react';

const RENDER_INTERVAL_MS = 30_000;

/** Renders the caller twice a minute, which keeps a text like "Started 42 min ago" current. */
export function usePeriodicRender(): void {
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, RENDER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}
