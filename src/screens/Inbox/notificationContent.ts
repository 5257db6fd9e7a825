import type { IconName } from '../../components';
import type { Tone } from '../../constants';
import { getLocalizedName, i18n } from '../../i18n';
import type { Notification, NotificationKind } from '../../services/api/generated';
import { formatVehicleTitle, joinDetails } from '../../utils';

export const NOTIFICATION_APPEARANCES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  job_assigned: { icon: 'construct-outline', tone: 'teal' },
  estimate_sent: { icon: 'document-text-outline', tone: 'amber' },
  estimate_approved: { icon: 'document-text-outline', tone: 'green' },
  estimate_partly_approved: { icon: 'document-text-outline', tone: 'violet' },
  estimate_declined: { icon: 'document-text-outline', tone: 'red' },
  inspection_finished: { icon: 'clipboard-outline', tone: 'violet' },
  part_requested: { icon: 'cube-outline', tone: 'blue' },
  part_issued: { icon: 'cube-outline', tone: 'green' },
  part_rejected: { icon: 'close-circle-outline', tone: 'red' },
  part_short: { icon: 'alert-circle-outline', tone: 'red' },
  vehicle_ready: { icon: 'checkmark-circle-outline', tone: 'green' },
  join_requested: { icon: 'person-add-outline', tone: 'blue' },
};

export function formatNotificationTitle({ kind, subject, subject_ar }: Notification): string {
  const name = getLocalizedName({ name: subject ?? '', name_ar: subject_ar });
  return i18n.t(`inbox.notifications.kinds.${kind}`, { name });
}

/** Names the vehicle and its order. It is empty for a join request. */
export function formatNotificationRecord({ vehicle, work_order_number }: Notification): string {
  return vehicle ? joinDetails(formatVehicleTitle(vehicle), `#${work_order_number}`) : '';
}
