import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components';
import { FormTextField } from '../../forms';
import { useWorkshop } from '../../hooks';
import type { CustomerValues } from './customerForm';

/** What a tax invoice shows of a business buyer, for the form in the nearest `FormProvider`. */
export function BuyerFields(): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<CustomerValues>();
  const isSaudi = useWorkshop().country === 'SA';
  const numberKind = isSaudi ? 'integer' : 'code';

  return (
    <>
      <FormTextField
        form={form}
        name="tax_number"
        kind={numberKind}
        label={t('customers.buyer.taxNumber')}
        hint={isSaudi ? t('customers.buyer.saudiTaxNumberHint') : undefined}
        next="address.street"
      />
      <FormTextField
        form={form}
        name="address.street"
        kind="name"
        label={t('customers.buyer.street')}
        next="address.building_number"
      />
      <Row gap="md" align="flex-start">
        <FormTextField
          form={form}
          name="address.building_number"
          kind={numberKind}
          flex
          label={t('customers.buyer.buildingNumber')}
          next="address.district"
        />
        <FormTextField
          form={form}
          name="address.district"
          kind="name"
          flex
          label={t('customers.buyer.district')}
          next="address.city"
        />
      </Row>
      <Row gap="md" align="flex-start">
        <FormTextField
          form={form}
          name="address.city"
          kind="name"
          flex
          label={t('customers.buyer.city')}
          next="address.postal_code"
        />
        <FormTextField
          form={form}
          name="address.postal_code"
          kind={numberKind}
          flex
          label={t('customers.buyer.postalCode')}
        />
      </Row>
    </>
  );
}
