import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Sheet } from '../../components';
import { FormDateTimeField, textSchema, useZodForm } from '../../forms';
import { useFormatters } from '../../hooks';
import { i18n } from '../../i18n';
import type { Period } from '../../services/api/generated';

interface CustomPeriodSheetProps {
  isVisible: boolean;
  onClose(): void;
  period: Period;
  onSelect(period: Period): void;
}

const periodSchema = z
  .object({ from: textSchema(), to: textSchema() })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: () => i18n.t('reports.customRange.reversed'),
  });

export function CustomPeriodSheet({
  period: { from, to },
  onSelect,
  ...sheetProps
}: CustomPeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useFormatters();
  const form = useZodForm(periodSchema, { from, to });
  useEffect(() => form.reset({ from, to }), [form, from, to]);

  const applyPeriod = form.handleSubmit(period => {
    onSelect(period);
    sheetProps.onClose();
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('reports.customRange.title')}
      footer={<Button label={t('reports.customRange.apply')} onPress={applyPeriod} />}
    >
      {(['from', 'to'] as const).map(name => (
        <FormDateTimeField
          key={name}
          form={form}
          name={name}
          mode="date"
          timeZone={timeZone}
          label={t(`reports.customRange.${name}`)}
        />
      ))}
    </Sheet>
  );
}
