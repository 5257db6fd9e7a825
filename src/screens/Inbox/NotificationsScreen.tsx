import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, ListRow, Screen, type HeaderAction } from '../../components';
import { PagedList } from '../../components/data';
import { createThemedStyles, radii } from '../../constants';
import { usePagedQuery, useSubmit } from '../../hooks';
import {
  api,
  useMarkNotificationsReadMutation,
  type Notification,
} from '../../services/api/generated';
import { formatRelativeTime, joinDetails, preventLineBreaks } from '../../utils';
import {
  formatNotificationRecord,
  formatNotificationTitle,
  NOTIFICATION_APPEARANCES,
} from './notificationContent';
import { useOpenNotification } from './useOpenNotification';

/** The server stops counting here. */
const MAX_UNREAD_COUNT = 100;

interface NotificationRowProps {
  notification: Notification;
  onPress(): void;
}

function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tone } = NOTIFICATION_APPEARANCES[notification.kind];
  const isUnread = !notification.is_read;
  const title = formatNotificationTitle(notification);
  const subtitle = joinDetails(
    formatNotificationRecord(notification),
    preventLineBreaks(formatRelativeTime(notification.created_at)),
  );
  return (
    <ListRow
      icon={icon}
      tone={isUnread ? tone : 'gray'}
      title={title}
      titleTone={isUnread ? 'primary' : 'secondary'}
      subtitle={subtitle}
      trailing={isUnread && <View style={styles.unreadDot} />}
      accessibilityLabel={joinDetails(isUnread && t('inbox.notifications.unread'), title, subtitle)}
      onPress={onPress}
    />
  );
}

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const notifications = usePagedQuery(api.endpoints.listNotifications, {});
  const openNotification = useOpenNotification();
  const [markRead] = useMarkNotificationsReadMutation();
  const markAll = useSubmit(() => markRead({ notificationSelection: {} }).unwrap());

  const unreadCount = notifications.firstPage?.unread_count ?? 0;
  const unreadLabel =
    unreadCount < MAX_UNREAD_COUNT
      ? t('inbox.notifications.unreadCount', { count: unreadCount })
      : t('inbox.notifications.manyUnread');
  const markAllAction: HeaderAction = {
    icon: 'checkmark-done',
    label: t('inbox.notifications.markAllRead'),
    isDisabled: markAll.isSubmitting,
    onPress: markAll.submit,
  };

  return (
    <Screen
      title={t('common.labels.notifications')}
      subtitle={unreadCount > 0 ? unreadLabel : undefined}
      actions={unreadCount > 0 ? [markAllAction] : []}
      isScrollable={false}
    >
      <PagedList
        query={notifications}
        variant="rows"
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('inbox.notifications.emptyTitle')}
            message={t('inbox.notifications.emptyMessage')}
          />
        }
        renderItem={item => (
          <NotificationRow notification={item} onPress={() => openNotification(item)} />
        )}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.brand },
}));
