import { type FieldErrors, type FieldValues, get, type Resolver, set } from 'react-hook-form';
import { type AnyZodObject, ZodEffects, type ZodIssueOptionalMessage } from 'zod';

import { countCharacters } from '@/utils/text';

import { i18n } from './i18n';

/** An object schema, with or without a `refine` across its fields. */
export type FormSchema = AnyZodObject | ZodEffects<AnyZodObject>;

/** Trims each string in `values`, and turns a blank one into null where `schema` allows null. */
export function normalizeValues<Values extends object>(schema: FormSchema, values: Values): Values {
  const { shape } = schema instanceof ZodEffects ? schema.innerType() : schema;
  const entries = Object.entries(values).map(([name, value]) => {
    if (typeof value !== 'string') {
      return [name, value];
    }
    return [name, value.trim() || (shape[name]?.isNullable() ? null : '')];
  });
  return Object.fromEntries(entries);
}

function describeIssue(issue: ZodIssueOptionalMessage, value: unknown): string {
  if (value === '' || value === null || value === undefined) {
    return i18n.t('common.validation.required');
  }
  if (issue.code === 'too_big') {
    const key = issue.type === 'string' ? 'tooLong' : 'tooBig';
    return i18n.t(`common.validation.${key}`, { limit: Number(issue.maximum) });
  }
  if (issue.code === 'too_small' && issue.inclusive) {
    return i18n.t('common.validation.tooSmall', { limit: Number(issue.minimum) });
  }
  return i18n.t('common.validation.invalid');
}

/** True if zod found a string too long only because it counts UTF-16 units. */
function fitsCharacterLimit(issue: ZodIssueOptionalMessage, values: object): boolean {
  return (
    issue.code === 'too_big' &&
    issue.type === 'string' &&
    countCharacters(String(get(values, issue.path.join('.'))).trim()) <= issue.maximum
  );
}

/** Yields the normalized values, including those outside `schema`, or each field's first error. */
export function createResolver<Values extends FieldValues>(schema: FormSchema): Resolver<Values> {
  return (formValues) => {
    const values = normalizeValues(schema, formValues);
    const { error } = schema.safeParse(values, {
      errorMap: (issue, { data }) => ({ message: describeIssue(issue, data) }),
    });
    const issues = error?.issues.filter((issue) => !fitsCharacterLimit(issue, values)) ?? [];
    if (issues.length === 0) {
      return { values, errors: {} };
    }
    const errors: FieldErrors<Values> = {};
    for (const { path, code, message } of issues) {
      const name = path.join('.');
      if (!get(errors, name)) {
        set(errors, name, { type: code, message });
      }
    }
    return { values: {}, errors };
  };
}
