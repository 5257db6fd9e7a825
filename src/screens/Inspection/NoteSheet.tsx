import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Disclosure } from '../../components';
import { FormSheet } from '../../components/data';
import { FormTextField, noteSchema, optional } from '../../forms';
import { getLocalizedName } from '../../i18n';
import type { InspectionRow } from './inspectionRows';
import type { InspectionWrites } from './useInspectionWrites';

type NoteSheetProps = Disclosure['sheetProps'] &
  Pick<InspectionWrites, 'rateRows'> & { row: InspectionRow };

export const itemNoteSchema = z.object({ note: optional(noteSchema()) });

export function NoteSheet({ row, rateRows, ...sheetProps }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      {...sheetProps}
      title={getLocalizedName(row)}
      schema={itemNoteSchema}
      defaultValues={{ note: row.note ?? '' }}
      submitLabel={t('common.actions.save')}
      onSubmit={({ note }) => rateRows([row], row.rating ?? 'ok', note ?? '')}
    >
      {form => (
        <FormTextField
          form={form}
          name="note"
          kind="multiline"
          autoFocus
          label={t('common.labels.note')}
          hint={t('inspection.noteHint')}
        />
      )}
    </FormSheet>
  );
}
