import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, useDisclosure } from '../../components';
import { ConfirmWriteSheet } from '../../components/data';
import { useUpdateMembershipMutation, type Membership } from '../../services/api/generated';

interface RemoveMemberButtonProps {
  member: Membership;
  onRemoved(): void;
}

const BUTTON_APPEARANCES = {
  decline: { variant: 'outline', flex: true },
  remove: { variant: 'text', icon: 'person-remove-outline' },
} as const;

/** Declines a request or removes a member, after a confirmation. */
export function RemoveMemberButton({ member, onRemoved }: RemoveMemberButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const [updateMembership] = useUpdateMembershipMutation();
  const action = member.status === 'pending' ? 'decline' : 'remove';

  async function removeMember(): Promise<void> {
    await updateMembership({ id: member.id, membershipUpdate: { status: 'removed' } }).unwrap();
    onRemoved();
  }

  return (
    <>
      <Button
        {...BUTTON_APPEARANCES[action]}
        label={t(`team.${action}.label`)}
        onPress={confirmation.open}
      />
      <ConfirmWriteSheet
        {...confirmation.sheetProps}
        title={t(`team.${action}.title`, { name: member.display_name })}
        message={t(`team.${action}.message`)}
        confirmLabel={t(`team.${action}.confirm`)}
        successMessage={t(`team.${action}.success`)}
        isDestructive
        onConfirm={removeMember}
      >
        {member.open_task_count > 0 && (
          <Notice
            tone="amber"
            message={t('team.unassignsTasks', { count: member.open_task_count })}
          />
        )}
      </ConfirmWriteSheet>
    </>
  );
}
