import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Screen } from '../../components';
import {
  DiscardGuard,
  emailSchema,
  FormTextField,
  optional,
  phoneSchema,
  textSchema,
  useZodForm,
} from '../../forms';
import { useSubmit } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { useCreateCustomerMutation } from '../../services/api/generated';

const customerSchema = z.object({
  name: textSchema(),
  phone: optional(phoneSchema()),
  email: optional(emailSchema()),
});

export function CustomerFormScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [createCustomer] = useCreateCustomerMutation();
  const form = useZodForm(customerSchema, { name: '', phone: '', email: '' });

  const { submit, isSubmitting } = useSubmit(
    async (newCustomer: z.output<typeof customerSchema>) => {
      await createCustomer({ newCustomer }).unwrap();
      navigation.goBack();
    },
    { form, successMessage: t('customers.added') },
  );
  const save = form.handleSubmit(submit);

  return (
    <Screen
      title={t('customers.newTitle')}
      footer={<Button label={t('common.actions.save')} isLoading={isSubmitting} onPress={save} />}
    >
      <FormTextField
        form={form}
        name="name"
        kind="name"
        label={t('common.labels.name')}
        next="phone"
      />
      <FormTextField
        form={form}
        name="phone"
        kind="phone"
        label={t('common.labels.phone')}
        isOptional
        next="email"
      />
      <FormTextField
        form={form}
        name="email"
        kind="email"
        label={t('common.labels.email')}
        isOptional
        onSubmit={save}
      />
      <DiscardGuard isDirty={form.formState.isDirty && !isSubmitting} />
    </Screen>
  );
}
