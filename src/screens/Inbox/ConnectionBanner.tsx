import type { ReactElement } from 'react';
import { OfflineBanner } from '../../components';
import { useIsOnline } from '../../hooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCanOpen } from '../../navigation/useCanOpen';
import { useAppSelector } from '../../redux/hooks';
import { selectUnsentWrites } from '../../redux/queueSlice';

export function ConnectionBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const isOnline = useIsOnline();
  const pendingCount = useAppSelector(state => selectUnsentWrites(state).length);
  if (isOnline) return null;
  return (
    <OfflineBanner
      isOffline
      pendingCount={pendingCount}
      onPress={canOpen('Uploads') ? () => navigation.navigate('Uploads') : undefined}
    />
  );
}
