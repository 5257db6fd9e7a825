import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pickChangedFields } from '../../forms';
import { useSubmit } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { useUpdateWorkshopMutation, type WorkshopInput } from '../../services/api/generated';

interface WorkshopUpdate {
  /** Validates and saves the form, then leaves the screen. */
  saveForm(): void;
  isSaving: boolean;
  hasUnsavedChanges: boolean;
}

function buildUpdate<Values extends FieldValues, Output extends WorkshopInput>(
  form: UseFormReturn<Values, unknown, Output>,
  values: Output,
): WorkshopInput {
  const { address, ...changedValues }: WorkshopInput = pickChangedFields(form, values);
  // With a new `country`, the server would fill each omitted setting from its preset.
  if ('country' in changedValues) return values;
  return {
    ...changedValues,
    address: address && pickChangedFields(form, address, 'address' as Path<Values>),
  };
}

export function useWorkshopUpdate<Values extends FieldValues, Output extends WorkshopInput>(
  form: UseFormReturn<Values, unknown, Output>,
): WorkshopUpdate {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [updateWorkshop] = useUpdateWorkshopMutation();
  const { submit, isSubmitting } = useSubmit(
    async (values: Output) => {
      const workshopInput = buildUpdate(form, values);
      await updateWorkshop({ workshopInput }).unwrap();
      navigation.goBack();
    },
    { form, successMessage: t('common.states.saved') },
  );
  return {
    saveForm: form.handleSubmit(submit),
    isSaving: isSubmitting,
    hasUnsavedChanges: form.formState.isDirty && !isSubmitting,
  };
}
