import Big from 'big.js';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  CardSkeleton,
  DashedRule,
  KeyValueRow,
  Row,
  RowGroup,
  Section,
  SkeletonGroup,
} from '../../components';
import { QueryView } from '../../components/data';
import { useFormatters, useHasRole } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import {
  useGetOrderBillingQuery,
  useListInvoicesQuery,
  type OrderBilling as Billing,
} from '../../services/api/generated';
import { isPositive, negateAmount } from './amounts';
import { InvoiceRow } from './InvoiceRow';
import { PrepaymentButton } from './PrepaymentButton';

interface OrderBillingProps {
  workOrderId: string;
  isDelivered: boolean;
}

function hasNothingToBill(billing: Billing): boolean {
  const hasAmount = isPositive(billing.approved_total) || isPositive(billing.prepaid);
  return !hasAmount && !billing.final_invoice && Boolean(billing.invoice_blocker);
}

/** The billing part of an order's Money tab. Reception sees the amounts only. */
export function OrderBilling({ workOrderId, isDelivered }: OrderBillingProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAccountant = useHasRole()('accountant');
  const query = useGetOrderBillingQuery({ id: workOrderId });
  if (query.currentData && hasNothingToBill(query.currentData)) return null;

  const skeleton = (
    <SkeletonGroup>
      <CardSkeleton />
    </SkeletonGroup>
  );

  return (
    <Section title={t('invoices.billing.title')}>
      <QueryView query={query} skeleton={skeleton} isCompact>
        {billing => (
          <Card>
            <BillingAmounts billing={billing} />
            {isAccountant && !billing.final_invoice && (
              <Row>
                <PrepaymentButton
                  workOrderId={workOrderId}
                  limit={isDelivered ? '0' : billing.prepayment_limit}
                />
                {!billing.invoice_blocker && (
                  <Button
                    flex
                    isCompact
                    variant="tinted"
                    label={t('invoices.billing.preview')}
                    onPress={() => navigation.navigate('InvoicePreview', { workOrderId })}
                  />
                )}
              </Row>
            )}
          </Card>
        )}
      </QueryView>
      {isAccountant && <OrderDocuments workOrderId={workOrderId} />}
    </Section>
  );
}

function BillingAmounts({ billing }: { billing: Billing }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormatters();
  const { final_invoice: invoice } = billing;
  const balance = new Big(billing.balance);
  const deductions = [
    { label: t('invoices.bill.deposits'), amount: billing.prepaid },
    { label: t('invoices.bill.paid'), amount: invoice?.paid ?? '0' },
  ].filter(({ amount }) => isPositive(amount));

  return (
    <>
      <KeyValueRow
        label={t(invoice ? 'invoices.billing.invoiced' : 'invoices.billing.approved')}
        value={formatAmount(invoice?.total ?? billing.approved_total)}
      />
      {deductions.map(({ label, amount }) => (
        <KeyValueRow key={label} label={label} value={formatAmount(negateAmount(amount))} />
      ))}
      <DashedRule />
      <KeyValueRow
        emphasis="strong"
        label={t(balance.lt(0) ? 'invoices.billing.overpaid' : 'invoices.billing.balance')}
        value={formatMoney(balance.abs())}
        valueTone={invoice?.is_overdue || balance.lt(0) ? 'red' : undefined}
        testID="order-balance"
      />
    </>
  );
}

function OrderDocuments({ workOrderId }: { workOrderId: string }): ReactNode {
  const query = useListInvoicesQuery({ workOrderId });
  return (
    <QueryView query={query} skeleton={null} isCompact>
      {({ items }) =>
        items.length > 0 && (
          <RowGroup>
            {items.map(invoice => (
              <InvoiceRow key={invoice.id} invoice={invoice} hidesCustomer />
            ))}
          </RowGroup>
        )
      }
    </QueryView>
  );
}
