import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';

import type { Resource } from '@/constants/resources';
import { ApiError, isTemporaryError } from '@/http/errors';
import { invalidateResources } from '@/http/queryClient';
import { showErrorToast, i18n } from '@/services/i18n';
import { createResolver, type FormSchema, normalizeValues } from '@/services/validation';
import { showToast } from '@/stores/useToastStore';
import { type Changes, pickChanges } from '@/utils/changes';

import { useIdempotentCreate } from './useIdempotentCreate';

interface ApiFormOptions<Values extends FieldValues, Result> {
  /** A request schema from `@/http/generated/validation`. Values outside it pass through. */
  schema: FormSchema;
  defaultValues: Values;
  /** What the record is for, if the user chooses it outside the form. See useIdempotentCreate. */
  target?: unknown;
  /**
   * Receives trimmed values, with a blank nullable field as null, and this form's `clientId`.
   * A create sends `values`, and must resolve with the generated client's own result.
   * An edit sends only `changes`, so that it keeps what others saved while the form was open.
   */
  submit: (values: Values & { clientId: string }, changes: Changes<Values>) => Promise<Result>;
  invalidates?: Resource[];
  successMessage?: string;
  onSuccess?: (result: Result) => void;
  /** Returns true if it has handled `error`. */
  handleError?: (error: unknown) => boolean;
}

export interface FormStatus {
  submitForm: () => void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
}

export type ApiForm<Values extends FieldValues> = UseFormReturn<Values> &
  FormStatus & {
    /** Submits with `flags`, such as `isConfirmed`, added to the values of this request only. */
    submitConfirmed: (flags: Partial<Values>) => void;
  };

/** A form that validates by the server's rules, shows its field errors and keeps what was typed. */
export function useApiForm<Values extends FieldValues, Result>(
  options: ApiFormOptions<Values, Result>,
): ApiForm<Values> {
  const sendCreate = useIdempotentCreate();
  const [success, setSuccess] = useState<{ result: Result }>();
  const isSendingRef = useRef(false);
  // The fields of failed attempts that the server may have saved. They count as changed.
  const unconfirmedNamesRef = useRef<string[]>([]);
  const form = useForm<Values>({
    defaultValues: options.defaultValues as DefaultValues<Values>,
    resolver: createResolver(options.schema),
  });

  // Runs after the form has rendered as saved, so that navigating shows no discard confirmation.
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

  function getChanges(values: Values): Changes<Values> {
    const initialValues = normalizeValues(options.schema, form.formState.defaultValues as Values);
    const unconfirmedFields = unconfirmedNamesRef.current.map((name) => [name, values[name]]);
    return { ...pickChanges(values, initialValues), ...Object.fromEntries(unconfirmedFields) };
  }

  async function sendValues(values: Values, flags?: Partial<Values>): Promise<void> {
    const changes = getChanges(values);
    try {
      const result = await sendCreate({
        target: options.target,
        values,
        send: (clientId) =>
          options.submit({ ...values, ...flags, clientId }, { ...changes, ...flags }),
      });
      unconfirmedNamesRef.current = [];
      form.reset(form.getValues());
      setSuccess({ result });
      if (options.successMessage) {
        showToast(options.successMessage);
      }
    } catch (error) {
      if (isTemporaryError(error)) {
        unconfirmedNamesRef.current = Object.keys(changes);
      }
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
