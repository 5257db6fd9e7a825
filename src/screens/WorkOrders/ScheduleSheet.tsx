import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Disclosure } from '../../components';
import { FormSheet } from '../../components/data';
import { useUpdateWorkOrderMutation, type WorkOrderDetail } from '../../services/api/generated';
import { getPriorityLevel } from './priority';
import { ScheduleFields, scheduleSchema } from './ScheduleFields';

export function ScheduleSheet({
  order,
  ...sheetProps
}: Disclosure['sheetProps'] & { order: WorkOrderDetail }): ReactElement {
  const { t } = useTranslation();
  const [updateWorkOrder] = useUpdateWorkOrderMutation();
  return (
    <FormSheet
      {...sheetProps}
      title={t('workOrders.schedule.edit')}
      schema={scheduleSchema}
      defaultValues={{
        priority: getPriorityLevel(order.priority),
        promised_at: order.promised_at ?? '',
      }}
      submitLabel={t('common.actions.save')}
      onSubmit={(_values, workOrderUpdate) =>
        updateWorkOrder({ id: order.id, workOrderUpdate }).unwrap()
      }
    >
      {form => (
        <FormProvider {...form}>
          <ScheduleFields />
        </FormProvider>
      )}
    </FormSheet>
  );
}
