import { useRoute } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../components';
import { useFormatters, useIsOnline } from '../../hooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppSelector } from '../../redux/hooks';
import { selectOldestFetchTime } from '../../redux/offlineQueriesSlice';
import { selectUnsentWrites } from '../../redux/queueSlice';

/** Most writes finish sooner, and a banner that flashes would move the content under the thumb. */
const SLOW_WRITE_MS = 4000;

/** Returns whether the write that was queued at `createdAt` has waited for `SLOW_WRITE_MS`. */
function useIsWriteSlow(createdAt: number | undefined): boolean {
  const [slowWriteTime, setSlowWriteTime] = useState<number>();
  useEffect(() => {
    if (createdAt === undefined) return undefined;
    const remainingMs = createdAt + SLOW_WRITE_MS - Date.now();
    const timer = setTimeout(() => setSlowWriteTime(createdAt), remainingMs);
    return () => clearTimeout(timer);
  }, [createdAt]);
  return (
    createdAt !== undefined &&
    (createdAt === slowWriteTime || createdAt + SLOW_WRITE_MS < Date.now())
  );
}

/** Shows on every screen that the device is offline, or that writes wait to be uploaded. */
export function ConnectionBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const route = useRoute();
  const { formatTime, formatDateTime, toLocalDate, getToday } = useFormatters();
  const isOffline = !useIsOnline();
  const writes = useAppSelector(selectUnsentWrites);
  const savedAt = useAppSelector(state => selectOldestFetchTime(state, route.key));
  const isWriteSlow = useIsWriteSlow(writes[0]?.createdAt);

  const formatSavedAt =
    savedAt && toLocalDate(savedAt) === getToday() ? formatTime : formatDateTime;
  return (
    <OfflineBanner
      isOffline={isOffline}
      savedAtLabel={savedAt ? formatSavedAt(savedAt) : undefined}
      pendingCount={route.name !== 'Uploads' && (isOffline || isWriteSlow) ? writes.length : 0}
      onPress={() => navigation.navigate('Uploads')}
    />
  );
}
