import { useEffect } from 'react';
import { useIsOnline } from '../../hooks';
import { useAppDispatch } from '../../redux/hooks';
import { prefetchPdf, type ServerDocument } from './pdfCache';

/** Keeps the conversion, which uses the UI thread, out of the screen's opening transition. */
const PREFETCH_DELAY_MS = 500;

/** Caches the PDF of the document on screen, so that it can be shared and printed offline. */
export function usePdfPrefetch({ url, name, cacheKey }: ServerDocument): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    const timer = setTimeout(
      () => dispatch(prefetchPdf({ url, name, cacheKey })),
      PREFETCH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, isOnline, url, name, cacheKey]);
}
