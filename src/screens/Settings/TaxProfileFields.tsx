import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Notice, Section } from '../../components';
import { AddressFields, FormTextField } from '../../forms';
import type { TaxValues } from './taxForm';

/** What invoices print about the seller, for the form in the nearest `FormProvider`. */
export function TaxProfileFields({ isSaudi }: { isSaudi: boolean }): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<TaxValues>();
  const numberKind = isSaudi ? 'integer' : 'code';

  return (
    <>
      <Section title={t('settings.tax.invoiceDetails')}>
        <AppText variant="caption" tone="secondary">
          {t(isSaudi ? 'settings.tax.saudiDetailsHint' : 'settings.tax.detailsHint')}
        </AppText>
      </Section>
      <FormTextField
        form={form}
        name="tax_number"
        kind={numberKind}
        label={t(isSaudi ? 'settings.tax.saudiTaxNumber' : 'settings.tax.taxNumber')}
        hint={isSaudi ? t('settings.tax.saudiTaxNumberFormat') : undefined}
        next="commercial_registration"
      />
      <FormTextField
        form={form}
        name="commercial_registration"
        kind={numberKind}
        isOptional
        label={t('settings.tax.commercialRegistration')}
        next="address.street"
      />
      <AddressFields isSaudi={isSaudi} />
      {isSaudi && (
        <Notice
          title={t('settings.tax.eInvoicingTitle')}
          message={t('settings.tax.eInvoicingMessage')}
        />
      )}
    </>
  );
}
