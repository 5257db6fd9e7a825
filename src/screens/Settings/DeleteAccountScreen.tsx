import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText, Button, Card, Screen, Summary, useDisclosure } from '../../components';
import { FormSheet, QueryScreen } from '../../components/data';
import { FormTextField } from '../../forms';
import { useAccount, useSessionActions } from '../../hooks';
import {
  useDeleteAccountMutation,
  usePreviewAccountDeletionQuery,
  type DeletionPreview,
} from '../../services/api/generated';
import { OwnedWorkshops } from './OwnedWorkshops';

function DeletionForm({ preview }: { preview: DeletionPreview }): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { forgetDeletedAccount } = useSessionActions();
  const [deleteAccount] = useDeleteAccountMutation();
  const [closesWorkshops, setClosesWorkshops] = useState(false);
  const confirmation = useDisclosure();
  const { requires_password: requiresPassword, solely_owned_workshops: workshops } = preview;

  async function confirmDeletion({ password }: { password: string }): Promise<void> {
    await deleteAccount({
      accountDeletion: { password, close_workshops: closesWorkshops },
    }).unwrap();
    await forgetDeletedAccount();
  }

  return (
    <Screen
      title={t('settings.deletion.title')}
      subtitle={email}
      footer={
        <Button
          variant="destructive"
          label={t('settings.deletion.submit')}
          isDisabled={workshops.length > 0 && !closesWorkshops}
          onPress={confirmation.open}
        />
      }
    >
      {workshops.length > 0 && (
        <OwnedWorkshops
          workshops={workshops}
          closesWorkshops={closesWorkshops}
          onChangeClosesWorkshops={setClosesWorkshops}
        />
      )}
      <Card>
        <Summary icon="trash-outline" tone="red" title={t('settings.deletion.deletedTitle')} />
        <AppText tone="secondary">{t('settings.deletion.deletedMessage')}</AppText>
      </Card>
      <Card>
        <Summary icon="archive-outline" tone="blue" title={t('settings.deletion.keptTitle')} />
        <AppText tone="secondary">{t('settings.deletion.keptMessage')}</AppText>
      </Card>
      <FormSheet
        {...confirmation.sheetProps}
        title={t('settings.deletion.confirmTitle')}
        schema={z.object({ password: z.string().min(requiresPassword ? 1 : 0) })}
        defaultValues={{ password: '' }}
        submitLabel={t('settings.deletion.confirm')}
        successMessage={t('settings.deletion.success')}
        isDestructive
        onSubmit={confirmDeletion}
      >
        {form => (
          <>
            <AppText tone="secondary">{t('settings.deletion.confirmMessage', { email })}</AppText>
            {requiresPassword && (
              <FormTextField
                form={form}
                name="password"
                kind="password"
                label={t('auth.password')}
              />
            )}
          </>
        )}
      </FormSheet>
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePreviewAccountDeletionQuery();
  return (
    <QueryScreen title={t('settings.deletion.title')} query={query}>
      {preview => <DeletionForm preview={preview} />}
    </QueryScreen>
  );
}
