import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Screen, Section, useDisclosure } from '../../components';
import {
  AddressFields,
  addressSchema,
  choiceSchema,
  DiscardGuard,
  FormChoiceField,
  FormTextField,
  optional,
  phoneSchema,
  textSchema,
  toAddressValues,
  useZodForm,
} from '../../forms';
import { useServerFiles, useSubmit, useWorkshop } from '../../hooks';
import { CloseWorkshopSheet } from './CloseWorkshopSheet';
import { LANGUAGE_OPTIONS } from './LanguageRow';
import { LogoCard } from './LogoCard';
import { SAUDI_ARABIA } from './regions';
import { useSaveLogo } from './useSaveLogo';
import { useWorkshopUpdate } from './useWorkshopUpdate';
import { WorkshopLoader } from './WorkshopLoader';

const ODOMETER_UNITS = ['km', 'mi'] as const;

function WorkshopSettingsForm(): ReactElement {
  const { t } = useTranslation();
  const workshop = useWorkshop();
  const { resolveUrl } = useServerFiles();
  const logoUpdate = useSubmit(useSaveLogo());
  const closure = useDisclosure();
  const isSaudi = workshop.country === SAUDI_ARABIA;

  const schema = z.object({
    name: textSchema(),
    phone: optional(phoneSchema()),
    address: addressSchema(isSaudi),
    odometer_unit: choiceSchema(ODOMETER_UNITS),
    locale: choiceSchema(['ar', 'en']),
  });
  const form = useZodForm(schema, {
    name: workshop.name,
    phone: workshop.phone ?? '',
    address: toAddressValues(workshop.address),
    odometer_unit: workshop.odometer_unit,
    locale: workshop.locale,
  });
  const { saveForm, isSaving, hasUnsavedChanges } = useWorkshopUpdate(form);

  return (
    <Screen
      title={t('settings.links.WorkshopSettings')}
      footer={<Button label={t('common.actions.save')} isLoading={isSaving} onPress={saveForm} />}
    >
      <LogoCard
        imageUri={workshop.logo && resolveUrl(workshop.logo.thumbnail_url)}
        isSaving={logoUpdate.isSubmitting}
        onChange={logoUpdate.submit}
      />
      <FormTextField
        form={form}
        name="name"
        kind="name"
        label={t('settings.workshop.name')}
        next="phone"
      />
      <FormTextField
        form={form}
        name="phone"
        kind="phone"
        isOptional
        label={t('common.labels.phone')}
        next="address.street"
      />
      <Section title={t('settings.address.title')} />
      <FormProvider {...form}>
        <AddressFields isSaudi={isSaudi} />
      </FormProvider>
      <Section title={t('settings.workshop.defaults')} />
      <FormChoiceField
        form={form}
        name="odometer_unit"
        label={t('settings.workshop.odometerUnit')}
        options={ODOMETER_UNITS.map(value => ({ value, label: t(`settings.workshop.${value}`) }))}
      />
      <FormChoiceField
        form={form}
        name="locale"
        label={t('settings.workshop.customerLanguage')}
        hint={t('settings.workshop.customerLanguageHint')}
        options={LANGUAGE_OPTIONS}
      />
      <Button
        variant="text"
        icon="lock-closed-outline"
        label={t('settings.close.label')}
        onPress={closure.open}
      />
      <CloseWorkshopSheet {...closure.sheetProps} />
      <DiscardGuard isDirty={hasUnsavedChanges} />
    </Screen>
  );
}

export function WorkshopSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WorkshopLoader title={t('settings.links.WorkshopSettings')}>
      <WorkshopSettingsForm />
    </WorkshopLoader>
  );
}
