import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Disclosure } from '../../components';
import { FormSheet } from '../../components/data';
import { FormTextField, textSchema } from '../../forms';
import { useCreateTaskMutation } from '../../services/api/generated';

const taskSchema = z.object({ description: textSchema() });

export function AddTaskSheet({
  workOrderId,
  ...sheetProps
}: Disclosure['sheetProps'] & { workOrderId: string }): ReactElement {
  const { t } = useTranslation();
  const [createTask] = useCreateTaskMutation();
  return (
    <FormSheet
      {...sheetProps}
      title={t('tasks.add')}
      schema={taskSchema}
      defaultValues={{ description: '' }}
      submitLabel={t('common.actions.save')}
      onSubmit={newTask => createTask({ id: workOrderId, newTask }).unwrap()}
    >
      {(form, submit) => (
        <FormTextField
          form={form}
          name="description"
          autoFocus
          label={t('tasks.description')}
          hint={t('tasks.unbilledHint')}
          onSubmit={submit}
        />
      )}
    </FormSheet>
  );
}
