import { queryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type FaqEntry, localizeFaqItem, searchFaqItems } from '@/domain/faq/faqEntries';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { QueryState } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  createFaqItem,
  deleteFaqItem,
  getFaqItem,
  listFaqItems,
  patchFaqItem,
} from '@/http/generated/api';
import type { FaqItemResponse, FaqTranslations } from '@/http/generated/api.schemas';
import { createFaqItemBody } from '@/http/generated/validation';
import { fetchAllItems } from '@/http/pagination';
import { PERSISTED } from '@/http/queryClient';
import { goBack } from '@/services/navigation';
import { usePreferencesStore } from '@/stores/usePreferencesStore';

const NO_TRANSLATIONS: FaqTranslations = { uk: null, en: null };

/** Every item with both translations. Persisted, so that search and language work offline. */
export const FAQ_QUERY = queryOptions({
  queryKey: ['faq', 'all'],
  queryFn: () => fetchAllItems((page) => listFaqItems(page)),
  meta: PERSISTED,
});

export function useFaqItems() {
  return useScreenQuery(FAQ_QUERY);
}

export function useFaqEntries(searchText = ''): QueryState<FaqEntry[]> {
  const language = usePreferencesStore((state) => state.language);
  const { data: items, error, refetch } = useFaqItems();
  const data = useMemo(
    () => items && searchFaqItems(items, searchText).map((item) => localizeFaqItem(item, language)),
    [items, language, searchText],
  );
  return { data, error, refetch };
}

export function useFaqItem(itemId: string) {
  return useScreenQuery({
    queryKey: ['faq', 'detail', itemId],
    queryFn: () => getFaqItem(itemId),
    // The form reads its default values once, so it must not start from a cached copy.
    gcTime: 0,
  });
}

/** Creates an item, or edits `item`. */
export function useFaqItemForm(item?: FaqItemResponse) {
  const { t } = useTranslation();
  return useApiForm({
    schema: createFaqItemBody,
    defaultValues: {
      question: item?.question ?? NO_TRANSLATIONS,
      answer: item?.answer ?? NO_TRANSLATIONS,
    },
    submit: (values, changes) => (item ? patchFaqItem(item.id, changes) : createFaqItem(values)),
    invalidates: ['faq', 'home'],
    successMessage: t('common.saved'),
    onSuccess: goBack,
  });
}

export function useDeleteFaqItem() {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: deleteFaqItem,
    invalidates: ['faq', 'home'],
    successMessage: t('faq.delete.done'),
  });
}
