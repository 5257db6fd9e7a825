import { useState, type ReactElement, type ReactNode } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { pickChangedFields, useZodForm } from '../../forms';
import { useSubmit } from '../../hooks';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { Sheet, type SheetProps } from '../sheets/Sheet';

interface FormSheetProps<Values extends FieldValues, Output extends object> extends Pick<
  SheetProps,
  'isVisible' | 'onClose' | 'onClosed' | 'title' | 'subtitle'
> {
  schema: z.ZodType<Output, Values>;
  /** Read each time the sheet opens. */
  defaultValues: NoInfer<DefaultValues<Values>>;
  submitLabel: string;
  successMessage?: string;
  isDestructive?: boolean;
  /** Receives the text of the fields on each change. */
  isSubmitDisabled?(values: Values): boolean;
  /**
   * Performs the write; a PATCH sends `changedValues`. The sheet closes when it resolves, and shows
   * the error when it rejects.
   */
  onSubmit(values: Output, changedValues: Partial<Output>): Promise<unknown>;
  children(form: UseFormReturn<Values, unknown, Output>, submit: () => void): ReactNode;
}

/** A sheet with a form and one write: validation, saving state, errors and the discard prompt. */
export function FormSheet<Values extends FieldValues, Output extends object>(
  props: FormSheetProps<Values, Output>,
): ReactElement {
  // Each opening mounts a new form, so no value or error is left from the previous one.
  const [opening, setOpening] = useState({ count: 0, isVisible: props.isVisible });
  if (opening.isVisible !== props.isVisible) {
    setOpening({ count: opening.count + Number(props.isVisible), isVisible: props.isVisible });
  }
  return <FormSheetContent key={opening.count} {...props} />;
}

function FormSheetContent<Values extends FieldValues, Output extends object>({
  schema,
  defaultValues,
  submitLabel,
  successMessage,
  isDestructive,
  isSubmitDisabled,
  onSubmit,
  children,
  ...sheetProps
}: FormSheetProps<Values, Output>): ReactElement {
  const form = useZodForm(schema, defaultValues);
  const { submit, isSubmitting, errorMessage } = useSubmit(
    async (values: Output) => {
      await onSubmit(values, pickChangedFields(form, values));
      sheetProps.onClose();
    },
    { form, successMessage, errorDisplay: 'inline' },
  );
  const submitForm = form.handleSubmit(submit);

  return (
    <Sheet
      {...sheetProps}
      isDirty={form.formState.isDirty}
      footer={
        <>
          {errorMessage ? <Notice tone="red" message={errorMessage} /> : null}
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={submitLabel}
            isLoading={isSubmitting}
            isDisabled={isSubmitDisabled?.(form.watch())}
            onPress={submitForm}
          />
        </>
      }
    >
      {children(form, submitForm)}
    </Sheet>
  );
}
