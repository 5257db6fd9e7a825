import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Avatar,
  Card,
  DashedRule,
  HeroAmount,
  KeyValueRow,
  Row,
  Section,
  StatusChip,
  Summary,
} from '../../components';
import { useCurrencyFormat, useFormatters } from '../../hooks';
import type { PayrollEntry } from '../../services/api/generated';
import { formatRoles } from '../Team/formatRoles';
import { getPayrollChipProps } from './payrollStatus';

export function PayslipCard({ entry }: { entry: PayrollEntry }): ReactElement {
  const { t } = useTranslation();
  const currencyFormat = useCurrencyFormat();
  const formatters = useFormatters();
  const { formatAmount } = formatters;
  const formatChange = (sign: '+' | '-', amount: string): string =>
    `${Number(amount) ? sign : ''}${formatAmount(amount)}`;

  return (
    <>
      <Card>
        <Row justify="space-between" wrap>
          <HeroAmount label={t('expenses.payroll.net')} amount={entry.net} {...currencyFormat} />
          <StatusChip {...getPayrollChipProps(entry, formatters)} />
        </Row>
        <Summary
          leading={<Avatar name={entry.display_name} />}
          title={entry.display_name}
          subtitle={formatRoles(entry.roles)}
        />
        <DashedRule />
        <KeyValueRow label={t('expenses.payroll.base')} value={formatAmount(entry.base)} />
        <KeyValueRow
          label={t('expenses.payroll.additions')}
          value={formatChange('+', entry.additions)}
        />
        <KeyValueRow
          label={t('expenses.payroll.deductions')}
          value={formatChange('-', entry.deductions)}
        />
        <DashedRule />
        <KeyValueRow
          emphasis="strong"
          label={t('expenses.payroll.net')}
          value={formatAmount(entry.net)}
        />
      </Card>
      {entry.note ? (
        <Section title={t('common.labels.note')}>
          <Card>
            <AppText tone="secondary">{entry.note}</AppText>
          </Card>
        </Section>
      ) : null}
    </>
  );
}
