import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { KeyValueRow, type Disclosure } from '../../components';
import { FormSheet } from '../../components/data';
import { amountSchema, quantitySchema } from '../../forms';
import { useCurrencyFormat, useFormatters } from '../../hooks';
import {
  useReceiveSupplierOrderMutation,
  type SupplierOrderLine,
} from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { formatQuantity } from '../Parts/quantities';
import { OrderLineFields } from './OrderLineFields';
import { sumTypedLines } from './orderLines';

type ReceiveDeliverySheetProps = Disclosure['sheetProps'] & {
  orderId: string;
  /** From `listOutstandingLines`. They must not change while the sheet is open. */
  lines: SupplierOrderLine[];
};

export function ReceiveDeliverySheet({
  orderId,
  lines,
  ...sheetProps
}: ReceiveDeliverySheetProps): ReactElement {
  const { t } = useTranslation();
  const { minorUnits } = useCurrencyFormat();
  const { formatMoney } = useFormatters();
  const [receiveSupplierOrder] = useReceiveSupplierOrderMutation();

  const lineSchema = z
    .object({
      line_id: z.string(),
      part_id: z.string(),
      outstandingQty: z.string(),
      qty: quantitySchema({ isPositive: false }),
      cost: amountSchema(minorUnits),
    })
    .refine(line => !(Number(line.qty) > Number(line.outstandingQty)), {
      path: ['qty'],
      error: t('suppliers.delivery.aboveOutstanding'),
    });
  const schema = z
    .object({ lines: z.array(lineSchema) })
    .refine(values => values.lines.some(line => Number(line.qty) !== 0), {
      path: ['lines', 0, 'qty'],
      error: t('suppliers.delivery.nothingEntered'),
    });

  function receiveDelivery(values: z.output<typeof schema>): Promise<unknown> {
    const deliveredLines = values.lines
      .filter(line => Number(line.qty) > 0)
      .map(({ line_id, part_id, qty, cost }) => ({ line_id, part_id, qty, cost }));
    return receiveSupplierOrder({
      id: orderId,
      supplierReceipt: { lines: deliveredLines },
    }).unwrap();
  }

  return (
    <FormSheet
      {...sheetProps}
      title={t('suppliers.delivery.title')}
      subtitle={t('suppliers.delivery.hint')}
      schema={schema}
      defaultValues={{
        lines: lines.map(({ id, part_id, qty, cost }) => ({
          line_id: id,
          part_id,
          outstandingQty: qty,
          qty,
          cost,
        })),
      }}
      submitLabel={t('suppliers.delivery.submit')}
      successMessage={t('suppliers.delivery.saved')}
      onSubmit={receiveDelivery}
    >
      {form => (
        <>
          {lines.map(({ id, part, qty }, index) => (
            <OrderLineFields
              key={id}
              form={form}
              index={index}
              isLast={index === lines.length - 1}
              part={part}
              subtitle={joinDetails(
                part.sku,
                t('suppliers.delivery.expected', { qty: formatQuantity(qty, part.unit) }),
              )}
            />
          ))}
          <KeyValueRow
            emphasis="strong"
            label={t('suppliers.delivery.total')}
            value={formatMoney(sumTypedLines(form.watch('lines'), minorUnits))}
          />
        </>
      )}
    </FormSheet>
  );
}
