import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { getFieldErrors, isOutcomeUnknown } from '../api/ApiError';
import { getErrorMessage } from '../feedback/getErrorMessage';
import { showErrorToast } from '../feedback/toastStore';
import { getFormChanges, type FormChanges } from './formChanges';

/** What FormScreen and FormSheet need from a form. */
export interface FormStatus {
  submit(): Promise<void>;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** The translated failure of the last submission, when it concerns no single field. */
  errorMessage: string | undefined;
}

interface AppFormOptions<TValues extends FieldValues, TOutput> {
  schema: z.ZodType<TOutput, TValues>;
  defaultValues: NoInfer<DefaultValues<TValues>>;
  /**
   * A form that edits a record sends `changes`, because `output` would revert a colleague's concurrent edit.
   * A rejection is shown in the form, beside its field when the server names one, and the input is kept.
   */
  onSubmit(output: TOutput, changes: FormChanges<TOutput>): Promise<unknown>;
}

export type AppForm<TValues extends FieldValues, TOutput> = UseFormReturn<TValues, unknown, TOutput> &
  FormStatus;

export function useAppForm<TValues extends FieldValues, TOutput extends object>({
  schema,
  defaultValues,
  onSubmit,
}: AppFormOptions<TValues, TOutput>): AppForm<TValues, TOutput> {
  const form = useForm<TValues, unknown, TOutput>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, isDirty, errors } = form.formState;
  // Translated when it is shown, because the sign-in screen can change the language.
  const [submitError, setSubmitError] = useState<unknown>();
  const isSubmissionInFlight = useRef(false);
  const unconfirmedFields = useRef<string[]>([]);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  function showFailure(error: unknown): void {
    const visibleErrors = getFieldErrors(error).filter(
      ({ field }) => typeof get(form.getValues(), field) === 'string',
    );
    for (const { field, reason } of visibleErrors) {
      form.setError(field as FieldPath<TValues>, { message: reason }, { shouldFocus: true });
    }
    if (visibleErrors.length > 0) return;
    setSubmitError(error);
    form.setError('root.submit', {});
  }

  async function submitOutput(output: TOutput): Promise<void> {
    const initialValues = form.formState.defaultValues ?? {};
    const changes = getFormChanges(schema, initialValues, form.getValues(), unconfirmedFields.current);
    try {
      await onSubmit(output, changes);
      unconfirmedFields.current = [];
      form.reset(form.getValues());
    } catch (error) {
      if (isOutcomeUnknown(error)) unconfirmedFields.current = Object.keys(changes ?? {});
      // The user may close the form while its request is in flight.
      if (isMounted.current) showFailure(error);
      else showErrorToast(error);
    }
  }

  async function submitForm(): Promise<void> {
    if (isSubmissionInFlight.current) return;
    isSubmissionInFlight.current = true;
    await form.handleSubmit(submitOutput)();
    isSubmissionInFlight.current = false;
  }

  return {
    ...form,
    submit: submitForm,
    isSubmitting,
    // onSubmit may leave the screen, which must not ask about discarding.
    hasUnsavedChanges: isDirty && !isSubmitting,
    errorMessage: errors.root?.submit && getErrorMessage(submitError),
  };
}
