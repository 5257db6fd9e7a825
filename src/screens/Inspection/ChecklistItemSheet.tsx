import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Disclosure } from '../../components';
import { FormSheet } from '../../components/data';
import { FormTextField, optional, textSchema } from '../../forms';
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
      onSubmit={checklistItemInput =>
        (id
          ? updateItem({ id, checklistItemUpdate: checklistItemInput })
          : createItem({ checklistItemInput })
        ).unwrap()
      }
    >
      {(form, submit) => (
        <>
          <FormTextField form={form} name="name" next="name_ar" label={t('common.labels.name')} />
          <FormTextField
            form={form}
            name="name_ar"
            next="section"
            isOptional
            label={t('inspection.checklist.arabicName')}
          />
          <FormTextField
            form={form}
            name="section"
            next="section_ar"
            label={t('inspection.checklist.section')}
          />
          <FormTextField
            form={form}
            name="section_ar"
            onSubmit={submit}
            isOptional
            label={t('inspection.checklist.arabicSection')}
          />
        </>
      )}
    </FormSheet>
  );
}
