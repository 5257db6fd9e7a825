import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Screen } from '../../components';
import { useDeviceServices, type StoredFile } from '../../device';
import { DiscardGuard, FormTextField, textSchema, useZodForm } from '../../forms';
import { useSubmit } from '../../hooks';
import { getLanguage } from '../../i18n';
import {
  useCreateWorkshopMutation,
  type CountryPreset,
  type Workshop,
  type WorkshopInput,
} from '../../services/api/generated';
import { LogoCard } from '../Settings/LogoCard';
import { TaxFields } from '../Settings/TaxFields';
import { buildTaxSchema, toTaxValues } from '../Settings/taxForm';

interface CreateWorkshopFormProps {
  presets: CountryPreset[];
  onCreated(workshop: Workshop, logo: StoredFile | null): void;
}

export function CreateWorkshopForm({ presets, onCreated }: CreateWorkshopFormProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const [createWorkshop] = useCreateWorkshopMutation();
  const [logo, setLogo] = useState<StoredFile | null>(null);
  const [country, setCountry] = useState('');
  const schema = z.object({ name: textSchema() }).and(buildTaxSchema(country));
  const form = useZodForm(schema, { name: '', ...toTaxValues() });

  const { submit, isSubmitting } = useSubmit(
    async (values: WorkshopInput) => {
      const workshopInput = { ...values, locale: getLanguage() };
      onCreated(await createWorkshop({ workshopInput }).unwrap(), logo);
    },
    { form },
  );

  function replaceLogo(file: StoredFile | null): void {
    if (logo) files.deleteFile(logo);
    setLogo(file);
  }

  return (
    <Screen
      title={t('onboarding.create.title')}
      subtitle={t('onboarding.create.subtitle')}
      footer={
        <Button
          label={t('onboarding.create.submit')}
          isLoading={isSubmitting}
          onPress={form.handleSubmit(submit)}
        />
      }
    >
      <LogoCard imageUri={logo && files.getDisplayUri(logo)} onChange={replaceLogo} />
      <FormTextField form={form} name="name" kind="name" label={t('settings.workshop.name')} />
      <FormProvider {...form}>
        <TaxFields presets={presets} onChangeCountry={setCountry} />
      </FormProvider>
      <DiscardGuard isDirty={form.formState.isDirty && !isSubmitting} />
    </Screen>
  );
}
