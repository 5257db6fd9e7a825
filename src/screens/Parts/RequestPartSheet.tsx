import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Notice, Summary, useRecordDisclosure, type Disclosure } from '../../components';
import { FormSheet } from '../../components/data';
import { FormTextField, quantitySchema } from '../../forms';
import { getLocalizedName } from '../../i18n';
import { useCreatePartRequestMutation, type Part } from '../../services/api/generated';
import { PartPicker } from './PartPicker';
import { parseTypedQuantity } from './quantities';
import { StockChip } from './StockChip';

const requestSchema = z.object({ qty: quantitySchema() });

interface Selection {
  workOrderId: string;
  part: Part;
}

/** Asks for a part and then its quantity. Keep it mounted: the second sheet follows `onClose`. */
export function RequestPartSheet({
  workOrderId,
  ...pickerProps
}: Disclosure['sheetProps'] & { workOrderId: string }): ReactElement {
  const quantitySheet = useRecordDisclosure<Selection>();
  return (
    <>
      <PartPicker {...pickerProps} onSelect={part => quantitySheet.open({ workOrderId, part })} />
      {quantitySheet.record && (
        <QuantitySheet {...quantitySheet.sheetProps} {...quantitySheet.record} />
      )}
    </>
  );
}

function QuantitySheet({
  workOrderId,
  part,
  ...sheetProps
}: Disclosure['sheetProps'] & Selection): ReactElement {
  const { t } = useTranslation();
  const [createPartRequest] = useCreatePartRequestMutation();
  return (
    <FormSheet
      {...sheetProps}
      title={t('parts.requests.requestPart')}
      schema={requestSchema}
      defaultValues={{ qty: '1' }}
      submitLabel={t('parts.requests.send')}
      successMessage={t('parts.requests.sent')}
      onSubmit={({ qty }) =>
        createPartRequest({
          newPartRequest: { work_order_id: workOrderId, part_id: part.id, qty },
        }).unwrap()
      }
    >
      {(form, submit) => (
        <>
          <Summary
            icon="cube-outline"
            tone="violet"
            title={getLocalizedName(part)}
            subtitle={part.sku}
            trailing={<StockChip part={part} />}
          />
          <FormTextField
            form={form}
            name="qty"
            kind="decimal"
            isLarge
            onSubmit={submit}
            label={t('common.labels.quantity')}
            suffix={t(`common.units.${part.unit}`)}
          />
          {parseTypedQuantity(form.watch('qty'))?.gt(part.on_hand) && (
            <Notice tone="amber" message={t('parts.requests.shortNotice')} />
          )}
        </>
      )}
    </FormSheet>
  );
}
