import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, DashedRule, RowGroup, Screen, Section, Summary } from '../../components';
import { QueryView } from '../../components/data';
import { useFormatters } from '../../hooks';
import type { RouteProps } from '../../navigation';
import {
  useGetPortalOrderQuery,
  type ApprovedWork,
  type PortalOrderDetail,
  type PortalWorkshop,
} from '../../services/api/generated';
import { describeLine, getLineTitle } from '../Estimates/lines/lineText';
import { TotalsSummary } from '../Estimates/TotalsSummary';
import { InspectionResults } from './InspectionResults';
import { PendingEstimateCard } from './PendingEstimateCard';
import { PortalInvoiceRow } from './PortalInvoiceRow';
import { PortalOrderCard } from './PortalOrderCard';
import { ServerPhotoStrip } from './ServerPhotoStrip';
import { useCallAction } from './useCallAction';

function ApprovedWorkCard({
  work,
  workshop,
}: {
  work: ApprovedWork;
  workshop: PortalWorkshop;
}): ReactElement {
  const formatters = useFormatters(workshop);
  return (
    <Card>
      {work.lines.map(line => (
        <Summary
          key={line.id}
          title={getLineTitle(line)}
          subtitle={describeLine(line, formatters)}
          value={formatters.formatAmount(line.line_total)}
        />
      ))}
      <DashedRule />
      <TotalsSummary isCompact totals={work} workshop={workshop} taxRate={work.tax_rate} />
    </Card>
  );
}

function OrderContent({ detail }: { detail: PortalOrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { order, pending_estimate, approved_work, inspection_items, invoices } = detail;
  const { formatDateTime } = useFormatters(order.workshop);
  return (
    <>
      <PortalOrderCard order={order} />
      {pending_estimate && <PendingEstimateCard estimate={pending_estimate} />}
      {invoices.length > 0 && (
        <Section title={t('portal.invoices.title')}>
          <RowGroup>
            {invoices.map(invoice => (
              <PortalInvoiceRow key={invoice.id} invoice={invoice} />
            ))}
          </RowGroup>
        </Section>
      )}
      {approved_work.lines.length > 0 && (
        <Section title={t('portal.order.approvedWork')}>
          <ApprovedWorkCard work={approved_work} workshop={order.workshop} />
        </Section>
      )}
      {inspection_items.length > 0 && <InspectionResults items={inspection_items} />}
      <Section title={t('portal.order.checkIn')}>
        <Card>
          <AppText variant="caption" tone="secondary">
            {t('portal.order.checkedIn', { time: formatDateTime(order.created_at) })}
          </AppText>
          {order.complaint ? <AppText>{order.complaint}</AppText> : null}
          <ServerPhotoStrip photos={detail.check_in_photos} />
        </Card>
      </Section>
    </>
  );
}

export function CustomerOrderDetailScreen({
  route,
}: RouteProps<'CustomerOrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetPortalOrderQuery({ id: route.params.workOrderId });
  const order = query.currentData?.order;
  const callAction = useCallAction(order?.workshop.phone);
  return (
    <Screen
      title={
        order ? t('portal.order.numberedTitle', { number: order.number }) : t('portal.order.title')
      }
      subtitle={order?.workshop.name}
      actions={callAction && [callAction]}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{detail => <OrderContent detail={detail} />}</QueryView>
    </Screen>
  );
}
