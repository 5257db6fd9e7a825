import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Screen } from '../../components';
import { emailSchema, useZodForm } from '../../forms';
import { useSubmit } from '../../hooks';
import { EmailField } from './EmailField';
import { Intro } from './Intro';

const emailStepSchema = z.object({ email: emailSchema() });

interface EmailStepProps {
  title: string;
  message: string;
  defaultEmail: string;
  onSubmit(email: string): Promise<void>;
}

/** The first of two steps: asks for the email that gets a code. */
export function EmailStep({
  title,
  message,
  defaultEmail,
  onSubmit,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(emailStepSchema, { email: defaultEmail });
  const { submit, isSubmitting } = useSubmit(({ email }: { email: string }) => onSubmit(email), {
    form,
  });
  const sendCode = form.handleSubmit(submit);

  return (
    <Screen
      title={title}
      progress={{ current: 1, total: 2 }}
      footer={<Button label={t('auth.code.send')} isLoading={isSubmitting} onPress={sendCode} />}
    >
      <Intro icon="mail-outline" title={t('auth.code.emailTitle')} message={message} />
      <EmailField form={form} name="email" onSubmit={sendCode} />
    </Screen>
  );
}
