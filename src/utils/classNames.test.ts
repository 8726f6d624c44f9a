import { mergeClasses } from './classNames';

test.each([
  ['font-regular', 'font-bold'],
  ['font-semibold', 'font-regular'],
])('%s is replaced by a later %s', (earlierClass, laterClass) => {
  expect(mergeClasses(earlierClass, laterClass)).toBe(laterClass);
});
