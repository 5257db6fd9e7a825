import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useDisclosure } from '../../components';
import { useGetWorkOrderQuery } from '../../services/api/generated';
import { HandoverSheet } from '../WorkOrders/HandoverSheet';

/** Offers the handover while the order is ready. */
export function HandoverButton({ workOrderId }: { workOrderId: string }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const order = useGetWorkOrderQuery({ id: workOrderId }).currentData;
  return (
    <>
      {order?.stage === 'ready' && (
        <Button
          variant="tinted"
          icon="key-outline"
          label={t('workOrders.steps.handOver')}
          onPress={sheet.open}
        />
      )}
      <HandoverSheet {...sheet.sheetProps} workOrderId={workOrderId} />
    </>
  );
}
