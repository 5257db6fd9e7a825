import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, DashedRule, Stack, Summary } from '../../components';
import { useDeviceServices } from '../../device';
import { useFormatters, useSubmit, useWorkshop } from '../../hooks';
import { useCreateLinkCodeMutation, type Customer } from '../../services/api/generated';

/** Makes a link code, shares it in the customer's language, and shows it for reading aloud. */
export function LinkCodeCard({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const { formatShortDate } = useFormatters();
  const workshop = useWorkshop();
  const [createLinkCode, { data: linkCode }] = useCreateLinkCodeMutation();

  const { submit, isSubmitting } = useSubmit(async () => {
    const { code } = linkCode ?? (await createLinkCode({ id: customer.id }).unwrap());
    const values = { lng: customer.locale, name: customer.name, workshop: workshop.name, code };
    await sharing.shareText(t('customers.account.codeMessage', values));
  });

  return (
    <Card>
      <Summary
        icon="phone-portrait-outline"
        tone="blue"
        title={t('customers.account.notLinked')}
        subtitle={t('customers.account.notLinkedHint')}
      />
      {linkCode && (
        <>
          <DashedRule />
          <Stack gap="none">
            <AppText variant="display" isCentered selectable>
              {linkCode.code}
            </AppText>
            <AppText variant="caption" tone="secondary" isCentered>
              {t('customers.account.codeValidity', { date: formatShortDate(linkCode.expires_at) })}
            </AppText>
          </Stack>
        </>
      )}
      <Button
        isCompact
        variant="tinted"
        icon="share-outline"
        label={t('customers.account.shareCode')}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </Card>
  );
}
