import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components';
import { QueryScreen } from '../../components/data';
import { DiscardGuard, useZodForm } from '../../forms';
import { useWorkshop } from '../../hooks';
import {
  useGetCurrencyLockQuery,
  useListCountriesQuery,
  type CountryPreset,
} from '../../services/api/generated';
import { TaxFields } from './TaxFields';
import { buildTaxSchema, toTaxValues } from './taxForm';
import { useWorkshopUpdate } from './useWorkshopUpdate';
import { WorkshopLoader } from './WorkshopLoader';

function TaxSettingsForm({ presets }: { presets: CountryPreset[] }): ReactElement {
  const { t } = useTranslation();
  const workshop = useWorkshop();
  const isLocked = useGetCurrencyLockQuery().data?.is_locked;
  const defaultValues = toTaxValues(workshop);
  const [country, setCountry] = useState(defaultValues.country);
  const form = useZodForm(buildTaxSchema(country), defaultValues);
  const { saveForm, isSaving, hasUnsavedChanges } = useWorkshopUpdate(form);

  return (
    <Screen
      title={t('settings.links.TaxSettings')}
      subtitle={workshop.name}
      footer={<Button label={t('common.actions.save')} isLoading={isSaving} onPress={saveForm} />}
    >
      <FormProvider {...form}>
        <TaxFields presets={presets} isLocked={isLocked} onChangeCountry={setCountry} />
      </FormProvider>
      <DiscardGuard isDirty={hasUnsavedChanges} />
    </Screen>
  );
}

export function TaxSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const countries = useListCountriesQuery();
  const title = t('settings.links.TaxSettings');
  return (
    <WorkshopLoader title={title}>
      <QueryScreen title={title} query={countries}>
        {({ items }) => <TaxSettingsForm presets={items} />}
      </QueryScreen>
    </WorkshopLoader>
  );
}
