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

import { useIdempotentCreate } from './useIdempotentCreate';

interface ApiFormOptions<Values extends FieldValues, Result> {
  /** A request schema from `@/http/generated/validation`. Values outside it pass through. */
  schema: FormSchema;
  defaultValues: Values;
  /** What the record is for, if the user chooses it outside the form. See useIdempotentCreate. */
  target?: unknown;
  /**
   * Receives trimmed values, with a blank nullable field as null, and this form's `clientId`.
   * For a create, it must resolve with the generated client's own result.
   */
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

export type ApiForm<Values extends FieldValues> = UseFormReturn<Values> &
  FormStatus & {
    /** Submits with `flags` that overrule a refusal. They apply to this request only. */
    submitConfirmed: (flags: Partial<Values>) => void;
  };

/** A form that validates by the server's rules, shows its field errors and keeps what was typed. */
export function useApiForm<Values extends FieldValues, Result>(
  options: ApiFormOptions<Values, Result>,
): ApiForm<Values> {
  const sendCreate = useIdempotentCreate();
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

  async function sendValues(values: Values, flags?: Partial<Values>): Promise<void> {
    try {
      const result = await sendCreate({
        target: options.target,
        values,
        send: (clientId) => options.submit({ ...values, ...flags, clientId }),
      });
      form.reset(form.getValues());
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

  async function submitOnce(flags?: Partial<Values>): Promise<void> {
    if (!isSendingRef.current) {
      isSendingRef.current = true;
      await form.handleSubmit(
        (values) => sendValues(values, flags),
        () => showToast(i18n.t('common.validation.checkForm'), 'error'),
      )();
      isSendingRef.current = false;
    }
  }

  return {
    ...form,
    submitForm: () => void submitOnce(),
    submitConfirmed: (flags) => void submitOnce(flags),
    isSubmitting: form.formState.isSubmitting,
    hasUnsavedChanges: form.formState.isDirty,
  };
}
