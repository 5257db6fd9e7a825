import type { ComponentProps, ReactElement } from 'react';
import { useSubmit } from '../../hooks';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

interface ConfirmWriteSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'onClosed' | 'isLoading' | 'error'
> {
  /** Performs the write. The sheet closes when it resolves, and shows the error when it rejects. */
  onConfirm(): Promise<unknown>;
  successMessage?: string;
}

export function ConfirmWriteSheet({
  onConfirm,
  successMessage,
  ...sheetProps
}: ConfirmWriteSheetProps): ReactElement {
  const { submit, isSubmitting, errorMessage, clearError } = useSubmit(
    async () => {
      await onConfirm();
      sheetProps.onClose();
    },
    { successMessage, errorDisplay: 'inline' },
  );
  return (
    <ConfirmSheet
      {...sheetProps}
      isLoading={isSubmitting}
      error={errorMessage}
      onConfirm={submit}
      onClosed={clearError}
    />
  );
}
