import { useMemo, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Row, Section } from '../../components';
import { FormSelectField, FormTextField } from '../../forms';
import type { CountryPreset } from '../../services/api/generated';
import { listCountryOptions, listTimeZoneOptions, SAUDI_ARABIA } from './regions';
import type { TaxValues } from './taxForm';
import { TaxProfileFields } from './TaxProfileFields';

const PRESET_FIELDS = ['currency', 'tax_name', 'tax_rate', 'time_zone'] as const;

interface TaxFieldsProps {
  presets: CountryPreset[];
  /** Disables the country and the currency. */
  isLocked?: boolean;
  onChangeCountry(country: string): void;
}

/** The country and what depends on it, for the form in the nearest `FormProvider`. */
export function TaxFields({ presets, isLocked, onChangeCountry }: TaxFieldsProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<TaxValues>();
  const country = useWatch({ control: form.control, name: 'country' });
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(presets), [presets]);

  function applyPreset(chosenCountry: string): void {
    // Choosing the same country again must not undo an edited rate or time zone.
    if (chosenCountry === country) return;
    onChangeCountry(chosenCountry);
    const preset = presets.find(item => item.country === chosenCountry);
    if (preset) PRESET_FIELDS.forEach(name => form.setValue(name, preset[name]));
    form.clearErrors([...PRESET_FIELDS, 'tax_number', 'commercial_registration', 'address']);
  }

  return (
    <>
      <FormSelectField
        form={form}
        name="country"
        icon="earth-outline"
        label={t('settings.tax.country')}
        hint={t(isLocked ? 'errors.currency_locked' : 'settings.tax.countryHint')}
        options={listCountryOptions(presets)}
        isDisabled={isLocked}
        onSelect={applyPreset}
      />
      {country !== '' && (
        <>
          <Section title={t('settings.tax.currencyAndTax')} />
          <Row gap="md" align="flex-start">
            <FormTextField
              form={form}
              name="currency"
              kind="code"
              flex
              maxLength={3}
              label={t('settings.tax.currency')}
              isDisabled={isLocked}
              next="tax_name"
            />
            <FormSelectField
              form={form}
              name="time_zone"
              flex
              label={t('settings.tax.timeZone')}
              options={timeZoneOptions}
            />
          </Row>
          <Row gap="md" align="flex-start">
            <FormTextField
              form={form}
              name="tax_name"
              flex
              label={t('settings.tax.taxName')}
              next="tax_rate"
            />
            <FormTextField
              form={form}
              name="tax_rate"
              kind="decimal"
              flex
              suffix="%"
              label={t('settings.tax.taxRate')}
              next="tax_number"
            />
          </Row>
          {country !== SAUDI_ARABIA && (
            <AppText variant="caption" tone="secondary">
              {t('settings.tax.taxRateHint')}
            </AppText>
          )}
          <TaxProfileFields isSaudi={country === SAUDI_ARABIA} />
        </>
      )}
    </>
  );
}
