import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Avatar, Card, DashedRule, KeyValueRow, Row, Stack } from '../../components';
import type { Customer } from '../../services/api/generated';
import { formatPhone, joinDetails } from '../../utils';
import { PhoneButtons } from './PhoneButtons';

export function CustomerProfileCard({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const { name, phone, email, tax_number: taxNumber, payment_terms_days: termsDays } = customer;
  const { building_number, street, district, city, postal_code } = customer.address;
  const address = joinDetails(building_number, street, district, city, postal_code);

  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} />
        <Stack flex>
          <AppText variant="heading">{name}</AppText>
        </Stack>
      </Row>
      <DashedRule />
      <Row>
        <Stack flex>
          <AppText
            variant={phone ? 'bodyStrong' : 'body'}
            tone={phone ? 'primary' : 'secondary'}
            selectable
          >
            {formatPhone(phone) ?? t('customers.noPhone')}
          </AppText>
        </Stack>
        {phone ? <PhoneButtons phone={phone} /> : null}
      </Row>
      {email && <KeyValueRow label={t('common.labels.email')} value={email} />}
      <KeyValueRow
        label={t('customers.form.language')}
        value={t(`customers.languages.${customer.locale}`)}
      />
      {taxNumber && <KeyValueRow label={t('customers.buyer.taxNumber')} value={taxNumber} />}
      {termsDays > 0 && (
        <KeyValueRow
          label={t('customers.paymentTerms')}
          value={t('common.durations.days', { count: termsDays })}
        />
      )}
      {address !== '' && (
        <AppText variant="caption" tone="secondary">
          {address}
        </AppText>
      )}
    </Card>
  );
}
