import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  FieldError,
  IconButton,
  KeyValueRow,
  Notice,
  Row,
  Screen,
  Section,
  useDisclosure,
} from '../../components';
import {
  amountSchema,
  DiscardGuard,
  pickChangedFields,
  quantitySchema,
  textSchema,
  useZodForm,
} from '../../forms';
import { useCurrencyFormat, useFormatters, useSubmit } from '../../hooks';
import { getLocalizedName } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import {
  useCreateSupplierOrderMutation,
  useSubmitSupplierOrderMutation,
  useUpdateSupplierOrderMutation,
  type PartSummary,
  type ReorderLine,
} from '../../services/api/generated';
import { PartPicker } from '../Parts/PartPicker';
import { OrderLineFields } from './OrderLineFields';
import { sumTypedLines } from './orderLines';
import { SupplierField, type SupplierChoice } from './SupplierField';

interface SupplierOrderFormProps {
  /** The draft to edit. Without it, the form creates one. */
  draftId?: string;
  supplier: SupplierChoice | null | undefined;
  lines: ReorderLine[];
  notice?: string;
}

export function SupplierOrderForm({
  draftId,
  supplier,
  lines,
  notice,
}: SupplierOrderFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { minorUnits } = useCurrencyFormat();
  const { formatMoney } = useFormatters();
  const partPicker = useDisclosure();
  const [createSupplierOrder] = useCreateSupplierOrderMutation();
  const [updateSupplierOrder] = useUpdateSupplierOrderMutation();
  const [submitSupplierOrder] = useSubmitSupplierOrderMutation();

  const lineSchema = z.object({
    part: z.custom<PartSummary>(),
    qty: quantitySchema(),
    cost: amountSchema(minorUnits),
  });
  const schema = z.object({
    supplier_id: textSchema(),
    lines: z.array(lineSchema).min(1, { error: t('suppliers.orders.linesRequired') }),
  });
  const form = useZodForm(schema, { supplier_id: supplier?.id ?? '', lines });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });

  /** Returns the draft's id. */
  async function saveDraft(values: z.output<typeof schema>): Promise<string> {
    const supplierOrderDraft = {
      supplier_id: values.supplier_id,
      lines: values.lines.map(({ part, qty, cost }) => ({ part_id: part.id, qty, cost })),
    };
    const request = draftId
      ? updateSupplierOrder({
          id: draftId,
          supplierOrderUpdate: pickChangedFields(form, supplierOrderDraft),
        })
      : createSupplierOrder({ supplierOrderDraft });
    return (await request.unwrap()).id;
  }

  function openOrder(supplierOrderId: string): void {
    if (draftId) navigation.goBack();
    else navigation.replace('SupplierOrderDetail', { supplierOrderId });
  }

  const saving = useSubmit(
    async (values: z.output<typeof schema>) => openOrder(await saveDraft(values)),
    { form, successMessage: t('suppliers.orders.draftSaved') },
  );
  const placing = useSubmit(
    async (values: z.output<typeof schema>) => {
      const id = await saveDraft(values);
      // The draft opens after a failure too, so that a retry does not create a second one.
      await submitSupplierOrder({ id })
        .unwrap()
        .finally(() => openOrder(id));
    },
    { form, successMessage: t('suppliers.orders.submitted') },
  );

  const isSubmitting = saving.isSubmitting || placing.isSubmitting;
  const { errors, isDirty } = form.formState;
  const linesError = errors.lines?.root?.message ?? errors.lines?.message;

  return (
    <Screen
      title={t(draftId ? 'suppliers.orders.edit' : 'suppliers.orders.new')}
      footer={
        <>
          <KeyValueRow
            emphasis="total"
            label={t('common.labels.total')}
            value={formatMoney(sumTypedLines(form.watch('lines'), minorUnits))}
          />
          <Row>
            <Button
              flex
              variant="outline"
              label={t('suppliers.orders.saveDraft')}
              isLoading={saving.isSubmitting}
              isDisabled={placing.isSubmitting}
              onPress={form.handleSubmit(saving.submit)}
            />
            <Button
              flex
              icon="paper-plane-outline"
              label={t('suppliers.orders.submit')}
              isLoading={placing.isSubmitting}
              isDisabled={saving.isSubmitting}
              onPress={form.handleSubmit(placing.submit)}
            />
          </Row>
        </>
      }
    >
      <SupplierField form={form} name="supplier_id" defaultName={supplier?.name} />
      <Section
        title={t('suppliers.orders.parts')}
        detail={
          fields.length > 0 ? t('suppliers.orders.lineCount', { count: fields.length }) : undefined
        }
      >
        {notice ? <Notice tone="blue" message={notice} /> : null}
        {fields.map(({ id, part }, index) => (
          <OrderLineFields
            key={id}
            form={form}
            index={index}
            isLast={index === fields.length - 1}
            part={part}
            subtitle={part.sku}
            trailing={
              <IconButton
                icon="trash-outline"
                label={t('suppliers.orders.removeLine', { name: getLocalizedName(part) })}
                onPress={() => remove(index)}
              />
            }
          />
        ))}
        <Button variant="outline" icon="add" label={t('parts.add')} onPress={partPicker.open} />
        {linesError ? <FieldError message={linesError} /> : null}
      </Section>
      <PartPicker
        {...partPicker.sheetProps}
        amountField="cost"
        onSelect={part => append({ part, qty: '1', cost: part.cost ?? '' }, { shouldFocus: false })}
      />
      <DiscardGuard isDirty={isDirty && !isSubmitting} />
    </Screen>
  );
}
