import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Disclosure } from '../../components';
import { FormSheet } from '../../components/data';
import {
  choiceSchema,
  FormChoiceField,
  FormDateTimeField,
  optional,
  textSchema,
} from '../../forms';
import { useFormatters } from '../../hooks';
import { useUpdateWorkOrderMutation, type WorkOrderDetail } from '../../services/api/generated';
import { getPriorityLevel, PRIORITY_LEVELS } from './orderState';

const scheduleSchema = z.object({
  priority: choiceSchema(PRIORITY_LEVELS).transform(level => PRIORITY_LEVELS.indexOf(level)),
  promised_at: optional(textSchema()),
});

export function ScheduleSheet({
  order,
  ...sheetProps
}: Disclosure['sheetProps'] & { order: WorkOrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useFormatters();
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
      onSubmit={workOrderUpdate => updateWorkOrder({ id: order.id, workOrderUpdate }).unwrap()}
    >
      {form => (
        <>
          <FormChoiceField
            form={form}
            name="priority"
            label={t('checkIn.priority')}
            options={PRIORITY_LEVELS.map(value => ({
              value,
              label: t(`checkIn.priorities.${value}`),
            }))}
          />
          <FormDateTimeField
            form={form}
            name="promised_at"
            mode="datetime"
            timeZone={timeZone}
            isOptional
            label={t('workOrders.schedule.promisedTime')}
          />
        </>
      )}
    </FormSheet>
  );
}
