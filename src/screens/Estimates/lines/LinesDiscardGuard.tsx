import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { DiscardGuard } from '../../../forms';

/** Subscribes to the form's dirty state itself, so that the first keystroke does not render every line. */
export function LinesDiscardGuard({ isSubmitting }: { isSubmitting: boolean }): ReactElement {
  const { isDirty } = useFormState();
  return <DiscardGuard isDirty={isDirty && !isSubmitting} />;
}
