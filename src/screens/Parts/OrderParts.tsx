import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Section, useDisclosure } from '../../components';
import { useHasRole } from '../../hooks';
import type { PartRequest } from '../../services/api/generated';
import { PartRequestCard } from './PartRequestCard';
import { RequestPartSheet } from './RequestPartSheet';

interface OrderPartsProps {
  workOrderId: string;
  requests: PartRequest[];
  /** False once the order is delivered or cancelled. */
  isOpen: boolean;
}

/** The Parts section of a work order. */
export function OrderParts({ workOrderId, requests, isOpen }: OrderPartsProps): ReactElement {
  const { t } = useTranslation();
  const hasRole = useHasRole();
  const requestSheet = useDisclosure();
  const requestAction = {
    label: t('parts.requests.request'),
    accessibilityLabel: t('parts.requests.requestPart'),
    onPress: requestSheet.open,
  };

  return (
    <Section
      title={t('parts.requests.orderTitle')}
      action={isOpen && hasRole('technician', 'storekeeper') ? requestAction : undefined}
    >
      {requests.map(request => (
        <PartRequestCard
          key={request.id}
          request={request}
          subtitle={
            request.line_id
              ? t('parts.requests.fromEstimate')
              : t('parts.requests.requestedBy', { name: request.recipient_name })
          }
        />
      ))}
      {requests.length === 0 && (
        <Card>
          <AppText tone="secondary">{t('parts.requests.orderEmpty')}</AppText>
        </Card>
      )}
      <RequestPartSheet {...requestSheet.sheetProps} workOrderId={workOrderId} />
    </Section>
  );
}
