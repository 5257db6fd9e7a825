import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DashedRule,
  HeroAmount,
  InvoiceStatusChip,
  KeyValueRow,
  Row,
  Section,
  Stack,
  StatusChip,
} from '../../components';
import { useCurrencyFormat, useFormatters } from '../../hooks';
import type { CustomerStatement } from '../../services/api/generated';
import { formatPeriod } from '../Reports/periods';
import { negateAmount } from './amounts';

export function StatementSummary({ statement }: { statement: CustomerStatement }): ReactElement {
  const { t } = useTranslation();
  const currencyFormat = useCurrencyFormat();
  const formatters = useFormatters();
  const { formatAmount } = formatters;
  const count = statement.open_invoice_count;
  return (
    <Stack gap="md">
      <Card testID="current-balance">
        <Row justify="space-between" wrap>
          <HeroAmount
            {...currencyFormat}
            label={t('invoices.statement.owed')}
            amount={statement.current_balance}
          />
          {count > 0 ? (
            <StatusChip
              tone="amber"
              icon="time-outline"
              label={t('invoices.list.openCount', { count })}
            />
          ) : (
            <InvoiceStatusChip status="paid" />
          )}
        </Row>
      </Card>
      <Section
        title={t('invoices.statement.activity')}
        detail={formatPeriod(statement, formatters)}
      >
        <Card>
          <KeyValueRow
            label={t('invoices.statement.opening')}
            value={formatAmount(statement.opening_balance)}
          />
          <KeyValueRow
            label={t('invoices.statement.billed')}
            value={formatAmount(statement.billed_amount)}
          />
          <KeyValueRow
            label={t('invoices.statement.paid')}
            value={formatAmount(negateAmount(statement.paid_amount))}
          />
          <DashedRule />
          <KeyValueRow
            emphasis="strong"
            label={t('invoices.statement.closing')}
            value={formatAmount(statement.closing_balance)}
          />
        </Card>
      </Section>
    </Stack>
  );
}
