import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { showToast } from '../components';
import { useDeviceServices } from '../device';
import { applyFieldErrors } from '../forms';
import { toApiError, type ApiError } from '../services/api/errors';
import { useTranslateError } from './useTranslateError';

export interface SubmitOptions<Input extends FieldValues, Output> {
  /** Receives the server's field errors. */
  form?: UseFormReturn<Input, unknown, Output>;
  /** Shown in a toast after `action` succeeds. */
  successMessage?: string;
  /** Use `inline` in a sheet, which covers toasts, and render `errorMessage` there. */
  errorDisplay?: 'toast' | 'inline';
  /** Returns true if it dealt with `error`, for example by opening a sheet. */
  onError?(error: ApiError): boolean | void;
}

export interface Submission<Args extends unknown[]> {
  /** Resolves to whether `action` succeeded. It ignores a call while another is running. */
  submit(...args: Args): Promise<boolean>;
  isSubmitting: boolean;
  errorMessage: string | null;
  clearError(): void;
}

/** Runs a form's or a button's write. `action` awaits `unwrap()`, then navigates or closes. */
export function useSubmit<
  Args extends unknown[],
  Input extends FieldValues = FieldValues,
  Output = Input,
>(
  action: (...args: Args) => Promise<unknown>,
  { form, successMessage, errorDisplay = 'toast', onError }: SubmitOptions<Input, Output> = {},
): Submission<Args> {
  const { haptics } = useDeviceServices();
  const translateError = useTranslateError();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A second tap can arrive before React renders `isSubmitting`.
  const isRunning = useRef(false);

  function reportError(error: ApiError): void {
    haptics.triggerFeedback('error');
    if (onError?.(error) || (form && applyFieldErrors(form, error.fieldErrors))) return;
    const message = translateError(error);
    setErrorMessage(message);
    if (errorDisplay === 'toast') showToast(message, 'error');
  }

  async function submit(...args: Args): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsSubmitting(true);
    setErrorMessage(null);
    try {
      await action(...args);
      haptics.triggerFeedback('success');
      if (successMessage) showToast(successMessage);
      return true;
    } catch (error) {
      // A failed request is plain data. An Error is a fault in the app or on the device.
      if (error instanceof Error) console.error(error);
      reportError(toApiError(error));
      return false;
    } finally {
      isRunning.current = false;
      setIsSubmitting(false);
    }
  }

  return { submit, isSubmitting, errorMessage, clearError: () => setErrorMessage(null) };
}
