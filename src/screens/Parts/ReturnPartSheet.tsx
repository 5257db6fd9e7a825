import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Disclosure } from '../../components';
import { FormSheet } from '../../components/data';
import { FormTextField, noteSchema, optional, quantitySchema } from '../../forms';
import { getLocalizedName } from '../../i18n';
import { useReturnPartRequestMutation, type PartSummary } from '../../services/api/generated';
import { formatQuantity } from './quantities';

export interface ReturnableIssue {
  requestId: string;
  part: PartSummary;
  /** The issued quantity that has not been returned. */
  qty: string;
}

export function ReturnPartSheet({
  issue: { requestId, part, qty },
  ...sheetProps
}: Disclosure['sheetProps'] & { issue: ReturnableIssue }): ReactElement {
  const { t } = useTranslation();
  const [returnPartRequest] = useReturnPartRequestMutation();
  return (
    <FormSheet
      {...sheetProps}
      title={t('parts.returns.title')}
      subtitle={getLocalizedName(part)}
      schema={z.object({ qty: quantitySchema({ max: qty }), reason: optional(noteSchema()) })}
      defaultValues={{ qty, reason: '' }}
      submitLabel={t('parts.returns.submit')}
      successMessage={t('parts.returns.saved')}
      onSubmit={partReturn => returnPartRequest({ id: requestId, partReturn }).unwrap()}
    >
      {(form, submit) => (
        <>
          <FormTextField
            form={form}
            name="qty"
            kind="decimal"
            next="reason"
            label={t('common.labels.quantity')}
            suffix={t(`common.units.${part.unit}`)}
            hint={t('parts.returns.limit', { qty: formatQuantity(qty, part.unit) })}
          />
          <FormTextField
            form={form}
            name="reason"
            isOptional
            onSubmit={submit}
            label={t('common.labels.reason')}
          />
        </>
      )}
    </FormSheet>
  );
}
