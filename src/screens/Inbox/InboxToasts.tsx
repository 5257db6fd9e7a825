import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { navigationRef } from '../../navigation/navigationRef';
import { useAppSelector } from '../../redux/hooks';
import { selectUnsentWrites } from '../../redux/queueSlice';
import { selectActiveMemberships, selectWorkshopId } from '../../redux/sessionSlice';
import { joinDetails } from '../../utils';
import { formatNotificationRecord, formatNotificationTitle } from './notificationContent';
import { useLatestNotification } from './useLatestNotification';
import { useOpenNotification } from './useOpenNotification';

/** Calls `onChange` when `value` differs from its last defined value. */
function useOnChange<Value>(value: Value | undefined, onChange: (previous: Value) => void): void {
  const previousValue = useRef(value);
  const notifyChange = useEffectEvent(onChange);
  useEffect(() => {
    const previous = previousValue.current;
    previousValue.current = value ?? previous;
    if (value !== undefined && previous !== undefined && value !== previous) notifyChange(previous);
  }, [value]);
}

function NotificationToasts(): null {
  const page = useLatestNotification();
  const openNotification = useOpenNotification();
  const latest = page?.items[0];

  useOnChange(page && (latest?.id ?? ''), () => {
    const isListShown = navigationRef.getCurrentRoute()?.name === 'Notifications';
    if (!latest || latest.is_read || isListShown) return;
    const message = joinDetails(formatNotificationTitle(latest), formatNotificationRecord(latest));
    showToast(message, 'info', () => openNotification(latest));
  });
  return null;
}

/** Announces a new notification, a queued write that the server refused, and a removal from a team. */
export function InboxToasts(): ReactElement {
  const { t } = useTranslation();
  const workshopId = useAppSelector(selectWorkshopId);
  const memberships = useAppSelector(selectActiveMemberships);
  const refusedCount = useAppSelector(
    state => selectUnsentWrites(state).filter(write => write.refusal).length,
  );

  useOnChange(refusedCount, previousCount => {
    if (refusedCount < previousCount) return;
    showToast(t('inbox.uploads.refusedToast'), 'error', () => navigationRef.navigate('Uploads'));
  });
  useOnChange(memberships, previousMemberships => {
    const ended = previousMemberships.find(({ id }) => !memberships.some(held => held.id === id));
    if (ended) showToast(t('inbox.membershipEnded', { name: ended.workshop_name }), 'info');
  });
  // Each workshop has its own inbox, whose first page is not news.
  return <NotificationToasts key={workshopId} />;
}
