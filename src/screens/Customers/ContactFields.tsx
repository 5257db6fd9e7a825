import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { limits } from '../../constants';
import { FormTextField } from '../../forms';
import { useDebouncedValue } from '../../hooks';
import { useListCustomersQuery, type CustomerListItem } from '../../services/api/generated';
import { isPhoneLike } from './customerSearch';
import type { ContactValues } from './schemas';

interface ContactFieldsProps {
  /** The customer being edited, who is no duplicate of themselves. */
  customerId?: string;
  /** Offers to continue with the customer who already has the typed phone number. */
  onChooseExisting?: (customer: CustomerListItem) => void;
}

/** The name, phone and email of the form in the nearest `FormProvider`. */
export function ContactFields({ customerId, onChooseExisting }: ContactFieldsProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<ContactValues>();
  const phone = useDebouncedValue(useWatch({ control: form.control, name: 'phone' }));
  const isComplete = isPhoneLike(phone) && phone.length <= limits.phoneLength;
  const samePhone = useListCustomersQuery(isComplete ? { phone, limit: 2 } : skipToken);
  const duplicate = samePhone.currentData?.items.find(customer => customer.id !== customerId);

  return (
    <>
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
      {duplicate && (
        <Notice
          tone="amber"
          message={t('customers.form.duplicatePhone', { name: duplicate.name })}
          action={
            onChooseExisting && {
              label: t('customers.form.chooseExisting'),
              onPress: () => onChooseExisting(duplicate),
            }
          }
        />
      )}
      <FormTextField
        form={form}
        name="email"
        kind="email"
        label={t('common.labels.email')}
        isOptional
      />
    </>
  );
}
