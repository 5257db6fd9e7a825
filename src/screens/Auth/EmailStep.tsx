import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Screen } from '../../components';
import { emailSchema, FormTextField, useZodForm } from '../../forms';
import { useSubmit } from '../../hooks';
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
      <FormTextField
        form={form}
        name="email"
        kind="email"
        label={t('common.labels.email')}
        placeholder="name@example.com"
        onSubmit={sendCode}
      />
    </Screen>
  );
}
