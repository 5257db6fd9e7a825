import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, useDisclosure } from '../../components';
import { ConfirmWriteSheet } from '../../components/data';
import { useAccount, useSessionActions } from '../../hooks';
import { useAppSelector } from '../../redux/hooks';
import { selectUnsentWrites } from '../../redux/queueSlice';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { signOut } = useSessionActions();
  const hasUnsentWrites = useAppSelector(selectUnsentWrites).length > 0;
  const confirmation = useDisclosure();
  return (
    <>
      <Button
        variant="text"
        icon="log-out-outline"
        label={t('shell.signOut')}
        onPress={confirmation.open}
      />
      <ConfirmWriteSheet
        {...confirmation.sheetProps}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message', { email })}
        confirmLabel={t('settings.signOut.confirm')}
        isDestructive
        onConfirm={signOut}
      >
        {hasUnsentWrites && <Notice tone="amber" message={t('settings.signOut.unsentWrites')} />}
      </ConfirmWriteSheet>
    </>
  );
}
