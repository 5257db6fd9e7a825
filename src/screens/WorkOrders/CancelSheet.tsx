import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText, type Disclosure } from '../../components';
import { FormSheet } from '../../components/data';
import { FormSwitchRow, FormTextField, noteSchema } from '../../forms';
import { getLocalizedName } from '../../i18n';
import { useCancelWorkOrderMutation, type WorkOrderDetail } from '../../services/api/generated';
import { formatVehicleTitle, joinDetails } from '../../utils';

const cancellationSchema = z.object({ reason: noteSchema(), return_parts: z.boolean() });

export function CancelSheet({
  order,
  ...sheetProps
}: Disclosure['sheetProps'] & { order: WorkOrderDetail }): ReactElement {
  const { t } = useTranslation();
  const [cancelWorkOrder] = useCancelWorkOrderMutation();
  const issuedPartNames = order.part_requests
    .filter(request => request.status === 'issued' && Big(request.qty).gt(request.returned_qty))
    .map(request => getLocalizedName(request.part));

  return (
    <FormSheet
      {...sheetProps}
      isDestructive
      title={t('workOrders.cancellation.title', { number: order.number })}
      subtitle={joinDetails(formatVehicleTitle(order.vehicle), order.customer_name)}
      schema={cancellationSchema}
      defaultValues={{ reason: '', return_parts: issuedPartNames.length > 0 }}
      submitLabel={t('workOrders.steps.cancel')}
      successMessage={t('workOrders.cancellation.done')}
      onSubmit={cancellation => cancelWorkOrder({ id: order.id, cancellation }).unwrap()}
    >
      {form => (
        <>
          <AppText tone="secondary">{t('workOrders.cancellation.message')}</AppText>
          <FormTextField
            form={form}
            name="reason"
            kind="multiline"
            label={t('common.labels.reason')}
          />
          {issuedPartNames.length > 0 && (
            <FormSwitchRow
              form={form}
              name="return_parts"
              title={t('workOrders.cancellation.returnParts')}
              subtitle={joinDetails(...issuedPartNames)}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
