import { z } from 'zod';

import { createBillBody, updateProfileBody } from '@/http/generated/validation';

import { i18n } from './i18n';
import { createResolver, type FormSchema } from './validation';

const SCHEMA = z.object({
  title: z.string().min(1).max(5).regex(/^\w+$/, 'Letters only'),
  note: z.union([z.string().min(1).max(3), z.null()]).optional(),
  options: z.array(z.object({ label: z.string().min(1) })).optional(),
});

function resolveValues(values: object, schema: FormSchema = SCHEMA) {
  return createResolver(schema)(values, undefined, {
    fields: {},
    shouldUseNativeValidation: false,
  });
}

beforeEach(() => i18n.changeLanguage('en'));

test('trims values and turns a blank nullable one into null', async () => {
  const { values } = await resolveValues({ title: ' Gate ', note: '  ' });

  expect(values).toEqual({ title: 'Gate', note: null });
});

test('keeps values that the schema does not name', async () => {
  const { values } = await resolveValues({ title: 'Gate', photos: ['a'] });

  expect(values).toEqual({ title: 'Gate', photos: ['a'] });
});

test('reports only the first error of a field', async () => {
  const { errors } = await resolveValues({ title: ' ' });

  expect(errors).toMatchObject({ title: { message: i18n.t('common.validation.required') } });
});

test('names the length limit of a nullable field', async () => {
  const { errors } = await resolveValues({ title: 'Gate', note: 'Long' });

  const message = i18n.t('common.validation.tooLong', { limit: 3 });
  expect(errors).toMatchObject({ note: { message } });
});

test.each([
  ['🙂🙂🙂', []],
  ['🙂🙂🙂🙂', ['note']],
])('counts each emoji of %s as one character', async (note, expectedNames) => {
  const { errors } = await resolveValues({ title: 'Gate', note });

  expect(Object.keys(errors)).toEqual(expectedNames);
});

test("keeps a rule's own message", async () => {
  const { errors } = await resolveValues({ title: '!' });

  expect(errors).toMatchObject({ title: { message: 'Letters only' } });
});

test('nests the error of a list item under its index', async () => {
  const { errors } = await resolveValues({
    title: 'Gate',
    options: [{ label: 'Yes' }, { label: '' }],
  });

  expect(errors).toHaveProperty('options.1.label.message', i18n.t('common.validation.required'));
});

test.each([
  ['phone', 'call me', updateProfileBody, 'Enter a phone number, such as +380 67 123 4567.'],
  ['displayName', 'A\u0000B', updateProfileBody, 'Remove the hidden characters, or type it again.'],
  ['amount', NaN, createBillBody, 'Enter a number, such as 1250,50.'],
  ['utility', 'steam', createBillBody, 'Choose one of the options.'],
])('says what is wrong with the %s %p', async (name, value, schema, message) => {
  const { errors } = await resolveValues({ [name]: value }, schema);

  expect(errors).toMatchObject({ [name]: { message } });
});
