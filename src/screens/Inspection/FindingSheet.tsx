import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Disclosure } from '../../components';
import { FormSheet } from '../../components/data';
import { useDeviceServices } from '../../device';
import {
  choiceSchema,
  FormChoiceField,
  FormTextField,
  noteSchema,
  optional,
  textSchema,
} from '../../forms';
import { getLocalizedName } from '../../i18n';
import { RATINGS, type InspectionRow } from './inspectionRows';
import type { InspectionWrites } from './useInspectionWrites';
import { useRatingOptions } from './useRatingOptions';

type RatingSheetProps = Disclosure['sheetProps'] & Pick<InspectionWrites, 'rateRows'>;

const itemNoteSchema = z.object({ note: optional(noteSchema()) });
const findingSchema = itemNoteSchema.extend({ name: textSchema(), rating: choiceSchema(RATINGS) });

export function NoteSheet({
  row,
  rateRows,
  ...sheetProps
}: RatingSheetProps & { row: InspectionRow }): ReactElement {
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

/** Adds an item that is not on the checklist. */
export function FindingSheet({ rateRows, ...sheetProps }: RatingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { crypto } = useDeviceServices();
  const options = useRatingOptions();
  return (
    <FormSheet
      {...sheetProps}
      title={t('inspection.addFinding')}
      schema={findingSchema}
      defaultValues={{ name: '', rating: 'attention', note: '' }}
      submitLabel={t('common.actions.save')}
      onSubmit={({ name, rating, note }) =>
        rateRows([{ id: crypto.generateUuid(), name }], rating, note ?? undefined)
      }
    >
      {form => (
        <>
          <FormTextField
            form={form}
            name="name"
            next="note"
            autoFocus
            label={t('inspection.findingName')}
          />
          <FormChoiceField
            form={form}
            name="rating"
            label={t('inspection.rating')}
            options={options}
          />
          <FormTextField
            form={form}
            name="note"
            kind="multiline"
            isOptional
            label={t('common.labels.note')}
            hint={t('inspection.noteHint')}
          />
        </>
      )}
    </FormSheet>
  );
}
