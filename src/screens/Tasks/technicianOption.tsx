import { Avatar, type PickerOption } from '../../components';
import { i18n } from '../../i18n';
import type { Technician } from '../../services/api/generated';

export function buildTechnicianOption({
  id,
  display_name: name,
  open_task_count: count,
}: Technician): PickerOption {
  return {
    value: id,
    label: name,
    description: count > 0 ? i18n.t('tasks.openTaskCount', { count }) : i18n.t('tasks.noOpenTasks'),
    leading: <Avatar name={name} />,
  };
}
