import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  choiceSchema,
  FormChoiceField,
  FormDateTimeField,
  optional,
  textSchema,
} from '../../forms';
import { useFormatters } from '../../hooks';
import { PRIORITY_APPEARANCES, PRIORITY_LEVELS } from './priority';

export const scheduleSchema = z.object({
  promised_at: optional(textSchema()),
  priority: choiceSchema(PRIORITY_LEVELS).transform(level => PRIORITY_LEVELS.indexOf(level)),
});

/** The promised time and priority of the form in the nearest `FormProvider`. */
export function ScheduleFields(): ReactElement {
  const { t } = useTranslation();
  const { timeZone, getToday } = useFormatters();
  const form = useFormContext<z.input<typeof scheduleSchema>>();
  return (
    <>
      <FormDateTimeField
        form={form}
        name="promised_at"
        mode="datetime"
        isOptional
        timeZone={timeZone}
        minimumDate={getToday()}
        label={t('workOrders.schedule.promisedTime')}
      />
      <FormChoiceField
        form={form}
        name="priority"
        label={t('workOrders.schedule.priority')}
        options={PRIORITY_LEVELS.map(value => ({
          ...PRIORITY_APPEARANCES[value],
          value,
          label: t(`workOrders.priorities.${value}`),
        }))}
      />
    </>
  );
}
