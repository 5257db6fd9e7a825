import { useEffect } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useZodForm } from '../../forms';
import type { CheckInDraft, StepProps } from './draft';

/** A form over one section of the draft, which receives every change at once. */
export function useDraftForm<Section extends 'registration' | 'details', Output>(
  { draft, updateDraft }: StepProps,
  section: Section,
  schema: z.ZodType<Output, CheckInDraft[Section]>,
): UseFormReturn<CheckInDraft[Section], unknown, Output> {
  const form = useZodForm(schema, draft[section] as DefaultValues<CheckInDraft[Section]>);

  useEffect(() => {
    // The form mutates its values, and the write queue freezes the draft.
    const copyValues = (values: FieldValues): FieldValues => JSON.parse(JSON.stringify(values));
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => updateDraft({ [section]: copyValues(values) }),
    });
  }, [form, section, updateDraft]);

  return form;
}
