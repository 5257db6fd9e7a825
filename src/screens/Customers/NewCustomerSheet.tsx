import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/data';
import { useCreateCustomerMutation } from '../../services/api/generated';
import { ContactFields } from './ContactFields';
import type { PickedCustomer } from './CustomerPicker';
import { parseSearchText } from './customerSearch';
import { contactSchema } from './schemas';

interface NewCustomerSheetProps {
  isVisible: boolean;
  onClose: () => void;
  searchText: string;
  onSelect: (customer: PickedCustomer) => void;
}

export function NewCustomerSheet({
  searchText,
  onSelect,
  ...sheetProps
}: NewCustomerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [createCustomer] = useCreateCustomerMutation();

  const chooseExisting = (customer: PickedCustomer): void => {
    sheetProps.onClose();
    onSelect(customer);
  };

  return (
    <FormSheet
      {...sheetProps}
      title={t('customers.newTitle')}
      schema={contactSchema}
      defaultValues={parseSearchText(searchText).contact}
      submitLabel={t('customers.form.saveCustomer')}
      onSubmit={async newCustomer => onSelect(await createCustomer({ newCustomer }).unwrap())}
    >
      {form => (
        <FormProvider {...form}>
          <ContactFields onChooseExisting={chooseExisting} />
        </FormProvider>
      )}
    </FormSheet>
  );
}
