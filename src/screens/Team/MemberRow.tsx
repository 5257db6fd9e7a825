import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, StatusChip } from '../../components';
import { useAccount } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { Membership } from '../../services/api/generated';
import { formatRelativeTime, joinDetails } from '../../utils';
import { formatRoles } from './formatRoles';

export function MemberRow({ member }: { member: Membership }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCurrentUser = useAccount().id === member.user_id;
  const isPending = member.status === 'pending';
  const subtitle = isPending
    ? t('team.askedToJoin', { time: formatRelativeTime(member.created_at) })
    : joinDetails(
        formatRoles(member.roles),
        member.open_task_count > 0 && t('team.openTasks', { count: member.open_task_count }),
      );

  return (
    <ListRow
      leading={<Avatar name={member.display_name} />}
      title={member.display_name}
      subtitle={subtitle}
      trailing={
        isPending ? (
          <StatusChip icon="hourglass-outline" tone="amber" label={t('team.pending')} />
        ) : (
          isCurrentUser && <StatusChip label={t('team.you')} />
        )
      }
      onPress={() => navigation.navigate('TeamMember', { membershipId: member.id })}
    />
  );
}
