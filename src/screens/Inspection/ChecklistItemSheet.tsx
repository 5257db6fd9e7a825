import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Disclosure } from '../../components';
import { BilingualField, FormSheet } from '../../components/data';
import { optional, textSchema } from '../../forms';
import {
  useCreateChecklistItemMutation,
  useUpdateChecklistItemMutation,
  type ChecklistItem,
} from '../../services/api/generated';

const checklistItemSchema = z.object({
  name: textSchema(),
  name_ar: optional(textSchema()),
  section: textSchema(),
  section_ar: optional(textSchema()),
});

/** Edits `item` if it has an `id`, and otherwise adds one with its fields filled in. */
export function ChecklistItemSheet({
  item,
  ...sheetProps
}: Disclosure['sheetProps'] & { item: Partial<ChecklistItem> }): ReactElement {
  const { t } = useTranslation();
  const [createItem] = useCreateChecklistItemMutation();
  const [updateItem] = useUpdateChecklistItemMutation();
  const { id } = item;
  return (
    <FormSheet
      {...sheetProps}
      title={t(id ? 'inspection.checklist.edit' : 'inspection.checklist.add')}
      schema={checklistItemSchema}
      defaultValues={{
        name: item.name ?? '',
        name_ar: item.name_ar ?? '',
        section: item.section ?? '',
        section_ar: item.section_ar ?? '',
      }}
      submitLabel={t('common.actions.save')}
      successMessage={t('common.states.saved')}
      onSubmit={(checklistItemInput, checklistItemUpdate) =>
        (id ? updateItem({ id, checklistItemUpdate }) : createItem({ checklistItemInput })).unwrap()
      }
    >
      {(form, submit) => (
        <>
          <BilingualField
            form={form}
            name="name"
            arabicName="name_ar"
            onSubmit={submit}
            label={t('common.labels.name')}
          />
          <BilingualField
            form={form}
            name="section"
            arabicName="section_ar"
            onSubmit={submit}
            label={t('inspection.checklist.section')}
          />
        </>
      )}
    </FormSheet>
  );
}
