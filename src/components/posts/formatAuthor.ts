import type { TFunction } from 'i18next';

import type { CommentResponse, PostResponse } from '@/http/generated/api.schemas';

export type Authored = PostResponse | CommentResponse;

/** `Management`, or the author's house. */
export function formatAuthorOrigin(
  t: TFunction,
  { authorRole, authorHouseNumber }: Authored,
): string | undefined {
  if (authorRole === 'manager') {
    return t('common.management');
  }
  return authorHouseNumber ? t('common.house', { number: authorHouseNumber }) : undefined;
}
