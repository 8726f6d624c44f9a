import type { core, ZodObject } from 'zod';

import { i18n } from './i18n';

/** Trims each string in `values`, and turns a blank one into null where `schema` allows null. */
export function normalizeValues<Values extends object>(schema: ZodObject, values: Values): Values {
  const entries = Object.entries(values).map(([name, value]) => {
    if (typeof value !== 'string') {
      return [name, value];
    }
    const isNullable = schema.shape[name]?.safeParse(null).success;
    return [name, value.trim() || (isNullable ? null : '')];
  });
  return Object.fromEntries(entries);
}

export function describeIssue(issue: core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input === null || issue.input === undefined) {
    return i18n.t('common.validation.required');
  }
  if (issue.code === 'too_big') {
    const key = issue.origin === 'string' ? 'tooLong' : 'tooBig';
    return i18n.t(`common.validation.${key}`, { limit: Number(issue.maximum) });
  }
  if (issue.code === 'too_small' && issue.inclusive) {
    return i18n.t('common.validation.tooSmall', { limit: Number(issue.minimum) });
  }
  return i18n.t('common.validation.invalid');
}
