import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FilterChips, type Disclosure } from '../../components';
import { FormSheet } from '../../components/data';
import {
  choiceSchema,
  FormChoiceField,
  FormTextField,
  noteSchema,
  quantitySchema,
  type ZodForm,
} from '../../forms';
import { getLocalizedName, i18n } from '../../i18n';
import { useAdjustPartStockMutation, type Part } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { formatQuantity, parseTypedQuantity } from './quantities';

const MODES = ['count', 'add', 'remove'] as const;

const COMMON_REASONS = ['stocktake', 'damaged', 'lost', 'found'] as const;

const adjustmentSchema = z
  .object({
    mode: choiceSchema(MODES),
    qty: quantitySchema({ isPositive: false }),
    reason: noteSchema(),
  })
  .refine(({ mode, qty }) => mode === 'count' || Number(qty) > 0, {
    path: ['qty'],
    error: () => i18n.t('common.validation.positive'),
  });

function calculateAdjustedStock(onHand: string, mode: string, qty: Big): Big {
  if (mode === 'count') return qty;
  return mode === 'add' ? qty.plus(onHand) : new Big(onHand).minus(qty);
}

interface AdjustmentFieldsProps {
  form: ZodForm<typeof adjustmentSchema>;
  part: Part;
  onSubmit(): void;
}

function AdjustmentFields({ form, part, onSubmit }: AdjustmentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [mode, qtyText] = form.watch(['mode', 'qty']);
  const qty = parseTypedQuantity(qtyText);
  const adjustedStock = qty && calculateAdjustedStock(part.on_hand, mode, qty);
  return (
    <>
      <FormChoiceField
        form={form}
        name="mode"
        label={t('parts.adjustment.mode')}
        options={MODES.map(value => ({ value, label: t(`parts.adjustment.modes.${value}`) }))}
      />
      <FormTextField
        form={form}
        name="qty"
        kind="decimal"
        next="reason"
        label={t(mode === 'count' ? 'parts.adjustment.counted' : 'common.labels.quantity')}
        suffix={t(`common.units.${part.unit}`)}
        hint={
          adjustedStock?.gte(0)
            ? t('parts.adjustment.result', { qty: formatQuantity(adjustedStock, part.unit) })
            : undefined
        }
      />
      <FormTextField
        form={form}
        name="reason"
        onSubmit={onSubmit}
        label={t('common.labels.reason')}
      />
      <FilterChips
        role="button"
        options={COMMON_REASONS.map(reason => t(`parts.adjustment.reasons.${reason}`)).map(
          label => ({ label, value: label }),
        )}
        value={null}
        onChange={reason =>
          form.setValue('reason', reason, { shouldDirty: true, shouldValidate: true })
        }
      />
    </>
  );
}

export function AdjustStockSheet({
  part,
  ...sheetProps
}: Disclosure['sheetProps'] & { part: Part }): ReactElement {
  const { t } = useTranslation();
  const [adjustPartStock] = useAdjustPartStockMutation();
  const stock = t('parts.stock.available', { qty: formatQuantity(part.on_hand, part.unit) });
  return (
    <FormSheet
      {...sheetProps}
      title={t('parts.adjustment.title')}
      subtitle={joinDetails(getLocalizedName(part), stock)}
      schema={adjustmentSchema}
      defaultValues={{ mode: 'count', qty: '', reason: '' }}
      submitLabel={t('parts.adjustment.submit')}
      successMessage={t('parts.adjustment.saved')}
      onSubmit={stockAdjustment => adjustPartStock({ id: part.id, stockAdjustment }).unwrap()}
    >
      {(form, submit) => <AdjustmentFields form={form} part={part} onSubmit={submit} />}
    </FormSheet>
  );
}
