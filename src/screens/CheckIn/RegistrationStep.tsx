import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Avatar, Button, Card, Section, Summary } from '../../components';
import { formatPhone } from '../../utils';
import { ContactFields } from '../Customers/ContactFields';
import { contactSchema, vehicleSchema } from '../Customers/schemas';
import { VehicleFields } from '../Customers/VehicleFields';
import type { RegistrationValues, StepProps } from './draft';
import { StepScreen } from './StepScreen';
import { useDraftForm } from './useDraftForm';

type RegistrationSchema = z.ZodType<unknown, RegistrationValues>;

const newCustomerSchema: RegistrationSchema = contactSchema.extend({ vehicle: vehicleSchema });
const storedCustomerSchema: RegistrationSchema = z.object({
  name: z.string(),
  phone: z.string(),
  email: z.string(),
  vehicle: vehicleSchema,
});

/** Takes a new vehicle, and its owner if they are new too. Nothing is sent until the last step. */
export function RegistrationStep(props: StepProps): ReactElement {
  const { t } = useTranslation();
  const { draft, updateDraft, notice } = props;
  const { customer } = draft;
  const form = useDraftForm(
    props,
    'registration',
    customer ? storedCustomerSchema : newCustomerSchema,
  );
  const openDetails = form.handleSubmit(() => updateDraft({ step: 'details' }));

  return (
    <StepScreen
      name="vehicle"
      footer={<Button label={t('common.actions.next')} onPress={openDetails} />}
    >
      {notice}
      <FormProvider {...form}>
        {customer ? (
          <Card>
            <Summary
              leading={<Avatar name={customer.name} />}
              title={customer.name}
              subtitle={formatPhone(customer.phone)}
            />
          </Card>
        ) : (
          <>
            <Section title={t('customers.newTitle')} />
            <ContactFields onChooseExisting={existing => updateDraft({ customer: existing })} />
          </>
        )}
        <Section title={t('customers.vehicle.newTitle')} />
        <VehicleFields
          onChooseExisting={vehicle => updateDraft({ step: 'details', vehicle })}
          onSubmit={openDetails}
        />
      </FormProvider>
    </StepScreen>
  );
}
