import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { KeyValueRow, Row, type Disclosure } from '../../components';
import { FormSheet } from '../../components/data';
import { amountSchema, FormMoneyField, FormTextField, noteSchema, optional } from '../../forms';
import { useCurrencyFormat, useFormatters } from '../../hooks';
import { useUpdatePayrollEntryMutation, type PayrollEntry } from '../../services/api/generated';
import { joinDetails, parseTypedNumber } from '../../utils';

export function AdjustPaySheet({
  entry,
  ...sheetProps
}: Disclosure['sheetProps'] & { entry: PayrollEntry }): ReactElement {
  const { t } = useTranslation();
  const currencyFormat = useCurrencyFormat();
  const { formatMoney } = useFormatters();
  const [updatePayrollEntry] = useUpdatePayrollEntryMutation();
  const { minorUnits } = currencyFormat;

  const adjustmentSchema = optional(amountSchema(minorUnits)).transform(amount => amount ?? '0');
  const schema = z.object({
    additions: adjustmentSchema,
    deductions: adjustmentSchema,
    note: optional(noteSchema()),
  });

  function calculateNet(additions: string, deductions: string): Big {
    return new Big(entry.base)
      .plus(parseTypedNumber(additions, minorUnits) ?? 0)
      .minus(parseTypedNumber(deductions, minorUnits) ?? 0);
  }

  return (
    <FormSheet
      {...sheetProps}
      title={t('expenses.payroll.adjust')}
      subtitle={joinDetails(entry.display_name, formatMoney(entry.base))}
      schema={schema}
      defaultValues={{
        additions: Number(entry.additions) ? entry.additions : '',
        deductions: Number(entry.deductions) ? entry.deductions : '',
        note: entry.note ?? '',
      }}
      submitLabel={t('common.actions.save')}
      successMessage={t('common.states.saved')}
      onSubmit={(_values, payrollEntryUpdate) =>
        updatePayrollEntry({ id: entry.id, payrollEntryUpdate }).unwrap()
      }
    >
      {form => {
        const net = calculateNet(...form.watch(['additions', 'deductions']));
        return (
          <>
            <Row align="flex-start" gap="md">
              <FormMoneyField
                flex
                form={form}
                name="additions"
                next="deductions"
                label={t('expenses.payroll.additions')}
                {...currencyFormat}
              />
              <FormMoneyField
                flex
                form={form}
                name="deductions"
                next="note"
                label={t('expenses.payroll.deductions')}
                {...currencyFormat}
              />
            </Row>
            <FormTextField
              form={form}
              name="note"
              kind="multiline"
              isOptional
              label={t('common.labels.note')}
              hint={t('expenses.payroll.noteHint')}
            />
            <KeyValueRow
              emphasis="total"
              label={t('expenses.payroll.net')}
              value={formatMoney(net)}
              valueTone={net.lt(0) ? 'red' : undefined}
            />
          </>
        );
      }}
    </FormSheet>
  );
}
