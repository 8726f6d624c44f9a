import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';

import type { Resource } from '@/constants/resources';
import { ApiError } from '@/http/errors';
import { invalidateResources } from '@/http/queryClient';
import { showErrorToast, i18n } from '@/services/i18n';
import { createResolver, type FormSchema } from '@/services/validation';
import { showToast } from '@/stores/useToastStore';

import { useClientId } from './useClientId';

interface ApiFormOptions<Values extends FieldValues, Result> {
  /** A request schema from `@/http/generated/validation`. Values outside it pass through. */
  schema: FormSchema;
  defaultValues: Values;
  /** Receives trimmed values, with a blank nullable field as null, and this form's `clientId`. */
  submit: (values: Values & { clientId: string }) => Promise<Result>;
  invalidates?: Resource[];
  successMessage?: string;
  onSuccess?: (result: Result) => void;
  /** Returns true if it has dealt with `error`. */
  handleError?: (error: unknown) => boolean;
}

export interface FormStatus {
  submitForm: () => void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
}

export type ApiForm<Values extends FieldValues> = UseFormReturn<Values> & FormStatus;

/** A form that validates by the server's rules, shows its field errors and keeps what was typed. */
export function useApiForm<Values extends FieldValues, Result>(
  options: ApiFormOptions<Values, Result>,
): ApiForm<Values> {
  const [clientId, renewClientId] = useClientId();
  const [success, setSuccess] = useState<{ result: Result }>();
  const isSendingRef = useRef(false);
  const form = useForm<Values>({
    defaultValues: options.defaultValues as DefaultValues<Values>,
    resolver: createResolver(options.schema),
  });

  // Runs after the form has rendered as saved, so that leaving the screen asks no question.
  const handleSuccess = useEffectEvent((result: Result) => options.onSuccess?.(result));
  useEffect(() => {
    if (success) {
      handleSuccess(success.result);
    }
  }, [success]);

  function showError(error: unknown): void {
    const fieldErrors = error instanceof ApiError ? Object.entries(error.fields) : [];
    for (const [name, message] of fieldErrors) {
      form.setError(name as Path<Values>, { message });
    }
    showErrorToast(error);
  }

  async function sendValues(values: Values): Promise<void> {
    try {
      const result = await options.submit({ ...values, clientId });
      form.reset(form.getValues());
      renewClientId();
      setSuccess({ result });
      if (options.successMessage) {
        showToast(options.successMessage);
      }
    } catch (error) {
      if (!options.handleError?.(error)) {
        showError(error);
      }
    }
    void invalidateResources(options.invalidates ?? []);
  }

  async function submitOnce(): Promise<void> {
    if (!isSendingRef.current) {
      isSendingRef.current = true;
      await form.handleSubmit(sendValues, () =>
        showToast(i18n.t('common.validation.checkForm'), 'error'),
      )();
      isSendingRef.current = false;
    }
  }

  return {
    ...form,
    submitForm: () => void submitOnce(),
    isSubmitting: form.formState.isSubmitting,
    hasUnsavedChanges: form.formState.isDirty,
  };
}
