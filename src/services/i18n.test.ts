import { usePreferencesStore } from '@/stores/usePreferencesStore';

import { i18n } from './i18n';

test.each([
  [1, '1 коментар'],
  [3, '3 коментарі'],
  [11, '11 коментарів'],
  [21, '21 коментар'],
])('a count of %i takes its Ukrainian plural form', (count, expected) => {
  usePreferencesStore.setState({ language: 'uk' });

  expect(i18n.t('posts.commentCount', { count })).toBe(expected);
});

test("a user's text is not read as a placeholder or markup", () => {
  expect(i18n.t('files.tooLarge', { name: '<b>{{limit}} $t(common.all)', limit: 15 })).toContain(
    '<b>{{limit}} $t(common.all)',
  );
});
