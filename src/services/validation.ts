import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver } from 'react-hook-form';
import { z } from 'zod';

import {
  createCameraBodyStreamNameRegExp,
  createHouseBodyPlotAreaRegExpOne,
  createMeterReadingBodyValueRegExp,
  createTariffBodyRateRegExp,
  updateProfileBodyPhoneRegExpOne,
} from '@/http/generated/validation';

import { i18n } from './i18n';

export type FormSchema = z.ZodObject;

/** The message of each pattern that typed text can violate. Pickers cannot violate theirs. */
const PATTERN_MESSAGE_KEYS = new Map<string, 'notNumber' | 'phone' | 'streamName'>([
  [String(createHouseBodyPlotAreaRegExpOne), 'notNumber'],
  [String(createMeterReadingBodyValueRegExp), 'notNumber'],
  [String(createTariffBodyRateRegExp), 'notNumber'],
  [String(updateProfileBodyPhoneRegExpOne), 'phone'],
  [String(createCameraBodyStreamNameRegExp), 'streamName'],
]);

/** Trims each string in `values`, and turns a blank one into null where `schema` allows null. */
export function normalizeValues<Values extends object>(schema: FormSchema, values: Values): Values {
  const entries = Object.entries(values).map(([name, value]) => {
    const fieldSchema = schema.shape[name];
    if (fieldSchema instanceof z.ZodObject && value) {
      return [name, normalizeValues(fieldSchema, value)];
    }
    if (typeof value !== 'string') {
      return [name, value];
    }
    return [name, value.trim() || (fieldSchema?.safeParse(null).success ? null : '')];
  });
  return Object.fromEntries(entries);
}

/** The message of an `issue` whose rule has none of its own. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input === null || issue.input === undefined) {
    return i18n.t('common.validation.required');
  }
  if (Number.isNaN(issue.input)) {
    return i18n.t('common.validation.notNumber');
  }
  switch (issue.code) {
    case 'too_big': {
      const keys: Record<string, 'tooLong' | 'tooMany'> = { string: 'tooLong', array: 'tooMany' };
      return i18n.t(`common.validation.${keys[issue.origin] ?? 'tooBig'}`, {
        limit: Number(issue.maximum),
      });
    }
    case 'too_small': {
      const keys: Record<string, 'tooShort' | 'tooFew'> = { string: 'tooShort', array: 'tooFew' };
      const numberKey = issue.inclusive ? 'tooSmall' : 'notAbove';
      return i18n.t(`common.validation.${keys[issue.origin] ?? numberKey}`, {
        limit: Number(issue.minimum),
      });
    }
    case 'invalid_format':
      return issue.format === 'regex'
        ? i18n.t(`common.validation.${PATTERN_MESSAGE_KEYS.get(String(issue.pattern)) ?? 'text'}`)
        : i18n.t('common.validation.choose');
    default:
      return i18n.t('common.validation.choose');
  }
}

/** Yields the normalized values, including those outside `schema`, or each field's first error. */
export function createResolver<Values extends FieldValues>(schema: FormSchema): Resolver<Values> {
  const resolve = zodResolver(
    schema as z.ZodType<unknown, FieldValues> as z.ZodType<Values, Values>,
    { error: describeIssue },
    { raw: true },
  );
  return (values, context, options) => resolve(normalizeValues(schema, values), context, options);
}
