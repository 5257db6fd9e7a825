import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Card,
  CardSkeleton,
  Notice,
  Sheet,
  SkeletonGroup,
  type Disclosure,
} from '../../components';
import { FormSheet, QueryView } from '../../components/data';
import { FormTextField, noteSchema, optional } from '../../forms';
import { useHasRole } from '../../hooks';
import {
  useGetWorkOrderQuery,
  useHandOverWorkOrderMutation,
  type WorkOrderDetail,
} from '../../services/api/generated';
import { PaymentChip } from './chips';
import { countOpenPartRequests, isClearedForHandover } from './orderState';
import { OrderSummary } from './WorkOrderCard';

const handoverSchema = z.object({ override_reason: optional(noteSchema()) });
const overrideSchema = z.object({ override_reason: noteSchema() });

/** Confirms a handover. For an unpaid order it asks the owner for the reason of the override. */
export function HandoverSheet({
  workOrderId,
  ...sheetProps
}: Disclosure['sheetProps'] & { workOrderId: string }): ReactElement {
  const { t } = useTranslation();
  const isOwner = useHasRole()('owner');
  const query = useGetWorkOrderQuery(sheetProps.isVisible ? { id: workOrderId } : skipToken);
  const [handOver] = useHandOverWorkOrderMutation();
  const office = query.data?.office;
  const needsOverride = office !== undefined && !isClearedForHandover(office);

  const summary = (
    <QueryView
      query={{ ...query, currentData: query.data }}
      isCompact
      skeleton={
        <SkeletonGroup>
          <CardSkeleton />
        </SkeletonGroup>
      }
    >
      {order => <HandoverSummary order={order} />}
    </QueryView>
  );
  if (needsOverride && !isOwner) {
    return (
      <Sheet {...sheetProps} title={t('workOrders.handover.title')}>
        {summary}
        <Notice tone="amber" message={t('workOrders.handover.ownerOnlyNotice')} />
      </Sheet>
    );
  }
  return (
    <FormSheet
      {...sheetProps}
      title={t('workOrders.handover.title')}
      schema={needsOverride ? overrideSchema : handoverSchema}
      defaultValues={{ override_reason: '' }}
      submitLabel={t(
        needsOverride ? 'workOrders.handover.confirmUnpaid' : 'workOrders.handover.confirm',
      )}
      successMessage={t('workOrders.handover.done')}
      onSubmit={handover => handOver({ id: workOrderId, handover }).unwrap()}
    >
      {form => (
        <>
          {summary}
          {needsOverride && (
            <>
              <Notice tone="amber" message={t('workOrders.handover.overrideNotice')} />
              <FormTextField
                form={form}
                name="override_reason"
                kind="multiline"
                label={t('common.labels.reason')}
              />
            </>
          )}
        </>
      )}
    </FormSheet>
  );
}

function HandoverSummary({ order }: { order: WorkOrderDetail }): ReactElement {
  const { t } = useTranslation();
  const count = countOpenPartRequests(order);
  return (
    <>
      <Card>
        <OrderSummary order={order} />
        {order.office && <PaymentChip payment={order.office} />}
      </Card>
      {count > 0 && (
        <Notice
          tone="amber"
          icon="cube-outline"
          message={t('workOrders.handover.openRequests', { count })}
        />
      )}
    </>
  );
}
