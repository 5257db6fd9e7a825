import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText, Button, ListRow, RowGroup, useDisclosure } from '../../components';
import { FormSheet } from '../../components/data';
import { useAccount, useSubmit } from '../../hooks';
import {
  useSendVerificationCodeMutation,
  useVerifyEmailMutation,
} from '../../services/api/generated';
import { EmailCodeField } from '../Auth/EmailCodeField';
import { emailCodeSchema } from '../Auth/schemas';

const verificationSchema = z.object({ code: emailCodeSchema() });

/** Asks the user to verify their email, and takes the code in a sheet. */
export function VerifyEmailNotice(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const codeSheet = useDisclosure();
  const [requestCode] = useSendVerificationCodeMutation();
  const [verifyEmail] = useVerifyEmailMutation();
  const sendCode = (): Promise<unknown> => requestCode().unwrap();
  const { submit, isSubmitting } = useSubmit(() => sendCode().then(codeSheet.open));

  return (
    <>
      <RowGroup>
        <ListRow
          icon="mail-unread-outline"
          tone="amber"
          title={t('settings.verify.title')}
          subtitle={t('settings.verify.reason')}
          action={
            <Button
              variant="tinted"
              isCompact
              label={t('auth.code.send')}
              isLoading={isSubmitting}
              onPress={submit}
            />
          }
        />
      </RowGroup>
      <FormSheet
        {...codeSheet.sheetProps}
        title={t('settings.verify.title')}
        schema={verificationSchema}
        defaultValues={{ code: '' }}
        submitLabel={t('settings.verify.submit')}
        successMessage={t('settings.verify.success')}
        onSubmit={emailVerification => verifyEmail({ emailVerification }).unwrap()}
      >
        {(form, submitCode) => (
          <>
            <AppText tone="secondary">{t('auth.code.sentTo', { email })}</AppText>
            <EmailCodeField form={form} name="code" onSubmit={submitCode} onResend={sendCode} />
          </>
        )}
      </FormSheet>
    </>
  );
}
