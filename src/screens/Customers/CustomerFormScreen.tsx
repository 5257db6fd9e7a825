import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup, Screen, SwitchRow } from '../../components';
import { QueryScreen } from '../../components/data';
import {
  AddressFields,
  DiscardGuard,
  FormChoiceField,
  FormTextField,
  pickChangedFields,
  useZodForm,
} from '../../forms';
import { useHasRole, useSubmit, useWorkshop } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import {
  useCreateCustomerMutation,
  useGetCustomerQuery,
  useUpdateCustomerMutation,
  type Customer,
  type CustomerUpdate,
  type NewCustomer,
} from '../../services/api/generated';
import { ContactFields } from './ContactFields';
import {
  buildCustomerSchema,
  hasBuyerDetails,
  NO_BUYER_DETAILS,
  toCustomerValues,
} from './customerForm';
import { VehicleFields } from './VehicleFields';

interface CustomerFormProps {
  customer?: Customer;
  searchText?: string;
}

export function CustomerFormScreen({ route }: RouteProps<'CustomerForm'>): ReactElement {
  const { t } = useTranslation();
  const { customerId, searchText } = route.params ?? {};
  const query = useGetCustomerQuery(customerId ? { id: customerId } : skipToken);

  if (!customerId) return <CustomerForm searchText={searchText} />;
  return (
    <QueryScreen title={t('customers.editTitle')} query={query} requiresFreshData>
      {customer => <CustomerForm customer={customer} />}
    </QueryScreen>
  );
}

function CustomerForm({ customer, searchText }: CustomerFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwner = useHasRole()('owner');
  const [createCustomer] = useCreateCustomerMutation();
  const [updateCustomer] = useUpdateCustomerMutation();
  const workshop = useWorkshop();
  const isSaudi = workshop.country === 'SA';
  const defaultValues = toCustomerValues(customer, workshop.locale, searchText);
  const [hasVehicle, setHasVehicle] = useState(defaultValues.vehicle.plate !== '');
  const [wasBusiness] = useState(customer !== undefined && hasBuyerDetails(customer));
  const [isBusiness, setIsBusiness] = useState(wasBusiness);
  const form = useZodForm(buildCustomerSchema({ hasVehicle, isBusiness, isSaudi }), defaultValues);

  function buildUpdate({ address, ...fields }: Omit<NewCustomer, 'vehicle'>): CustomerUpdate {
    const changedFields = pickChangedFields(form, fields);
    if (wasBusiness && !isBusiness) return { ...changedFields, ...NO_BUYER_DETAILS };
    return { ...changedFields, address: pickChangedFields(form, address ?? {}, 'address') };
  }

  async function saveCustomer({ vehicle, ...values }: NewCustomer): Promise<void> {
    const fields = {
      ...values,
      payment_terms_days: isOwner ? (values.payment_terms_days ?? 0) : undefined,
    };
    if (customer)
      await updateCustomer({ id: customer.id, customerUpdate: buildUpdate(fields) }).unwrap();
    else await createCustomer({ newCustomer: { ...fields, vehicle } }).unwrap();
    navigation.goBack();
  }
  const { submit, isSubmitting } = useSubmit(saveCustomer, {
    form,
    successMessage: t(customer ? 'common.states.saved' : 'customers.added'),
  });

  return (
    <Screen
      title={t(customer ? 'customers.editTitle' : 'customers.newTitle')}
      footer={
        <Button
          label={t('common.actions.save')}
          isLoading={isSubmitting}
          onPress={form.handleSubmit(submit)}
        />
      }
    >
      <FormProvider {...form}>
        <ContactFields customerId={customer?.id} />
        <FormChoiceField
          form={form}
          name="locale"
          label={t('customers.form.language')}
          hint={t('customers.form.languageHint')}
          options={[
            { value: 'ar', label: t('customers.languages.ar') },
            { value: 'en', label: t('customers.languages.en') },
          ]}
        />
        {!customer && (
          <RowGroup>
            <SwitchRow
              icon="car-outline"
              title={t('customers.form.withVehicle')}
              subtitle={t('customers.form.withVehicleHint')}
              value={hasVehicle}
              onChange={setHasVehicle}
            />
          </RowGroup>
        )}
        {hasVehicle && <VehicleFields />}
        <RowGroup>
          <SwitchRow
            icon="business-outline"
            title={t('customers.buyer.title')}
            subtitle={t('customers.buyer.hint')}
            value={isBusiness}
            onChange={setIsBusiness}
          />
        </RowGroup>
        {isBusiness && (
          <>
            <FormTextField
              form={form}
              name="tax_number"
              kind={isSaudi ? 'integer' : 'code'}
              label={t('customers.buyer.taxNumber')}
              hint={isSaudi ? t('customers.buyer.saudiTaxNumberHint') : undefined}
              next="address.street"
            />
            <AddressFields isSaudi={isSaudi} />
          </>
        )}
        {isOwner && (
          <FormTextField
            form={form}
            name="payment_terms_days"
            kind="integer"
            isOptional
            label={t('customers.form.paymentTerms')}
            hint={t('customers.form.paymentTermsHint')}
          />
        )}
      </FormProvider>
      <DiscardGuard
        isDirty={(form.formState.isDirty || isBusiness !== wasBusiness) && !isSubmitting}
      />
    </Screen>
  );
}
