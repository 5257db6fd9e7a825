import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Disclosure } from '../../components';
import { FormSheet } from '../../components/data';
import { useDeviceServices } from '../../device';
import { choiceSchema, FormChoiceField, FormTextField, textSchema } from '../../forms';
import { RATINGS } from './inspectionRows';
import { itemNoteSchema } from './NoteSheet';
import type { InspectionWrites } from './useInspectionWrites';
import { useRatingOptions } from './useRatingOptions';

type FindingSheetProps = Disclosure['sheetProps'] & Pick<InspectionWrites, 'rateRows'>;

const findingSchema = itemNoteSchema.extend({ name: textSchema(), rating: choiceSchema(RATINGS) });

/** Adds an item that is not on the checklist. */
export function FindingSheet({ rateRows, ...sheetProps }: FindingSheetProps): ReactElement {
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
