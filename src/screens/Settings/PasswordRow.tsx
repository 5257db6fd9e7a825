import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ListRow, useDisclosure } from '../../components';
import { FormSheet } from '../../components/data';
import { FormTextField } from '../../forms';
import { useChangePasswordMutation } from '../../services/api/generated';
import { newPasswordSchema } from '../Auth/schemas';

/** Changes the password, or sets the first one of an account that a provider created. */
export function PasswordRow({ hasPassword }: { hasPassword: boolean }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [changePassword] = useChangePasswordMutation();
  const title = t(hasPassword ? 'settings.password.change' : 'settings.password.set');
  const schema = z.object({
    current_password: z.string().min(hasPassword ? 1 : 0),
    new_password: newPasswordSchema(),
  });

  return (
    <>
      <ListRow icon="lock-closed-outline" tone="accent" title={title} onPress={sheet.open} />
      <FormSheet
        {...sheet.sheetProps}
        title={title}
        subtitle={t('settings.password.consequence')}
        schema={schema}
        defaultValues={{ current_password: '', new_password: '' }}
        submitLabel={t('common.actions.save')}
        successMessage={t('auth.passwordChanged')}
        onSubmit={passwordChange => changePassword({ passwordChange }).unwrap()}
      >
        {(form, submit) => (
          <>
            {hasPassword && (
              <FormTextField
                form={form}
                name="current_password"
                kind="password"
                label={t('settings.password.current')}
                next="new_password"
              />
            )}
            <FormTextField
              form={form}
              name="new_password"
              kind="newPassword"
              label={t('auth.newPassword')}
              hint={t('auth.passwordHint')}
              onSubmit={submit}
            />
          </>
        )}
      </FormSheet>
    </>
  );
}
