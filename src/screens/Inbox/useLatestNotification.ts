import { useListNotificationsQuery, type NotificationPage } from '../../services/api/generated';

/** Returns the unread count, with the newest notification as the only item. */
export function useLatestNotification(): NotificationPage | undefined {
  return useListNotificationsQuery({ limit: 1 }).currentData;
}
