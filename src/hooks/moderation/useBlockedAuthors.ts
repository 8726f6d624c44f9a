import { useTranslation } from 'react-i18next';

import type { Resource } from '@/constants/resources';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { blockAuthor, listBlockedAuthors, unblockAuthor } from '@/http/generated/api';

const AFFECTED_RESOURCES: Resource[] = ['moderation', 'posts', 'comments', 'home'];

export function useBlockedAuthors() {
  return usePagedQuery({
    queryKey: ['moderation', 'blockedAuthors'],
    fetchPage: async (page) => {
      const { items, nextCursor } = await listBlockedAuthors(page);
      return { items: items.map((author) => ({ ...author, id: author.authorId })), nextCursor };
    },
  });
}

export function useBlockAuthor(onSuccess?: () => void) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: blockAuthor,
    invalidates: AFFECTED_RESOURCES,
    successMessage: t('moderation.block.done'),
    onSuccess,
  });
}

export function useUnblockAuthor() {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: unblockAuthor,
    invalidates: AFFECTED_RESOURCES,
    successMessage: t('moderation.blocked.unblocked'),
  });
}
