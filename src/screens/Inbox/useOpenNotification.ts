import { useMode } from '../../hooks';
import { navigationRef } from '../../navigation/navigationRef';
import { useCanOpen } from '../../navigation/useCanOpen';
import { useMarkNotificationsReadMutation, type Notification } from '../../services/api/generated';

/** Returns a function that marks a notification read and opens its record. */
export function useOpenNotification(): (notification: Notification) => void {
  const canOpen = useCanOpen();
  const mode = useMode();
  const [markRead] = useMarkNotificationsReadMutation();

  function openRecord(notification: Notification): void {
    const { kind, work_order_id: workOrderId, membership_id: membershipId } = notification;
    const isAboutStock = kind === 'part_requested' || kind === 'part_short';
    if (membershipId && canOpen('TeamMember')) {
      navigationRef.navigate('TeamMember', { membershipId });
    } else if (isAboutStock && canOpen('PartRequests')) {
      navigationRef.navigate('PartRequests', {
        filter: kind === 'part_short' ? 'short' : 'requested',
      });
    } else if (workOrderId) {
      const screen = mode === 'customer' ? 'CustomerOrderDetail' : 'WorkOrderDetail';
      if (canOpen(screen)) navigationRef.navigate(screen, { workOrderId });
    }
  }

  return notification => {
    // If this fails, as it does offline, the notification stays unread.
    if (!notification.is_read) {
      void markRead({ notificationSelection: { notification_id: notification.id } });
    }
    openRecord(notification);
  };
}
