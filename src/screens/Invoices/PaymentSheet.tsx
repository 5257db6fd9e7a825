import type Big from 'big.js';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { KeyValueRow } from '../../components';
import { FormSheet } from '../../components/data';
import {
  amountSchema,
  choiceSchema,
  FormChoiceField,
  FormMoneyField,
  type ZodForm,
} from '../../forms';
import { useCurrencyFormat, useFormatters } from '../../hooks';
import type { NewPayment } from '../../services/api/generated';
import { parseTypedNumber } from '../../utils';
import { listPaymentMethodOptions, PAYMENT_METHODS } from './paymentMethods';

interface PaymentSheetProps {
  isVisible: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  amountHint: string;
  submitLabel: string;
  /** The largest amount, and the error for a larger one. */
  limit: { amount: string; message: string };
  defaultAmount: string;
  /** `change` is the cash to hand back. It is only shown, never stored. */
  onSubmit(payment: NewPayment, change: string | null): Promise<unknown>;
}

type PaymentValues = Record<'amount' | 'method' | 'tendered', string>;
type PaymentSchema = z.ZodType<NewPayment & { tendered: string }, PaymentValues>;

/** Returns null unless the method is cash and both amounts are numbers. */
function calculateChange(values: PaymentValues, minorUnits: number): Big | null {
  const amount = parseTypedNumber(values.amount, minorUnits);
  const tendered = parseTypedNumber(values.tendered, minorUnits);
  return values.method === 'cash' && amount && tendered ? tendered.minus(amount) : null;
}

export function PaymentSheet({
  amountHint,
  limit,
  defaultAmount,
  onSubmit,
  ...sheetProps
}: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { minorUnits } = useCurrencyFormat();
  const exceedsLimit = (text: string): boolean =>
    Boolean(parseTypedNumber(text, minorUnits)?.gt(limit.amount));
  const schema: PaymentSchema = z
    .object({
      amount: amountSchema(minorUnits, { isPositive: true }).refine(
        amount => !exceedsLimit(amount),
        limit.message,
      ),
      method: choiceSchema(PAYMENT_METHODS),
      tendered: z.string(),
    })
    .refine(values => !calculateChange(values, minorUnits)?.lt(0), {
      path: ['tendered'],
      error: t('invoices.payment.tenderedShort'),
    });

  return (
    <FormSheet
      {...sheetProps}
      schema={schema}
      defaultValues={{ amount: defaultAmount, method: 'cash', tendered: '' }}
      isSubmitDisabled={({ amount }) => exceedsLimit(amount)}
      onSubmit={values => {
        const change = calculateChange(values, minorUnits)?.toFixed() ?? null;
        return onSubmit({ amount: values.amount, method: values.method }, change);
      }}
    >
      {form => <PaymentFields form={form} amountHint={amountHint} exceedsLimit={exceedsLimit} />}
    </FormSheet>
  );
}

interface PaymentFieldsProps {
  form: ZodForm<PaymentSchema>;
  amountHint: string;
  exceedsLimit(amountText: string): boolean;
}

function PaymentFields({ form, amountHint, exceedsLimit }: PaymentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const currencyFormat = useCurrencyFormat();
  const { formatMoney } = useFormatters();
  const [amount, method, tendered] = useWatch({
    control: form.control,
    name: ['amount', 'method', 'tendered'],
  });
  const change = calculateChange({ amount, method, tendered }, currencyFormat.minorUnits);

  /** An amount above the limit is flagged as it is typed. Other errors wait for the submit. */
  function checkLimit(text: string): void {
    if (exceedsLimit(text) || form.getFieldState('amount').invalid) void form.trigger('amount');
  }

  return (
    <>
      <FormMoneyField
        {...currencyFormat}
        form={form}
        name="amount"
        label={t('common.labels.amount')}
        hint={amountHint}
        isLarge
        onChangeText={checkLimit}
      />
      <FormChoiceField
        form={form}
        name="method"
        label={t('invoices.payment.method')}
        options={listPaymentMethodOptions()}
      />
      {method === 'cash' && (
        <FormMoneyField
          {...currencyFormat}
          form={form}
          name="tendered"
          label={t('invoices.payment.tendered')}
          isOptional
        />
      )}
      {change?.gte(0) && (
        <KeyValueRow
          emphasis="total"
          valueTone="green"
          label={t('invoices.payment.change')}
          value={formatMoney(change)}
        />
      )}
    </>
  );
}
