import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components';
import { FormSheet } from '../../components/data';
import { FormTextField } from '../../forms';
import { useSessionActions, useWorkshop } from '../../hooks';
import { useCloseWorkshopMutation } from '../../services/api/generated';
import { normalizeSearchText } from '../../utils';

/** Closing cannot be undone, so the owner confirms by typing the workshop's name. */
export function CloseWorkshopSheet(props: { isVisible: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { name } = useWorkshop();
  const { reloadAccount } = useSessionActions();
  const [closeWorkshop] = useCloseWorkshopMutation();
  const isWorkshopName = (text: string): boolean =>
    normalizeSearchText(text) === normalizeSearchText(name);

  return (
    <FormSheet
      {...props}
      title={t('settings.close.title', { name })}
      schema={z.object({
        name: z.string().refine(isWorkshopName, t('settings.close.nameMismatch')),
      })}
      defaultValues={{ name: '' }}
      submitLabel={t('settings.close.confirm')}
      successMessage={t('settings.close.success')}
      isDestructive
      onSubmit={() => closeWorkshop().unwrap().then(reloadAccount)}
    >
      {form => (
        <>
          <AppText tone="secondary">{t('settings.close.message')}</AppText>
          <FormTextField
            form={form}
            name="name"
            kind="name"
            label={t('settings.close.typeName')}
            placeholder={name}
          />
        </>
      )}
    </FormSheet>
  );
}
