import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  createServiceItem,
  getServiceItem,
  getServicesOverview,
  listServiceItems,
  updateServiceItem,
} from '@/http/generated/api';
import type { ServiceItemResponse } from '@/http/generated/api.schemas';
import { createServiceItemBody } from '@/http/generated/validation';
import { fetchAllItems } from '@/http/pagination';
import { PERSISTED } from '@/http/queryClient';
import { goBack } from '@/services/navigation';

export function listCategories(items: ServiceItemResponse[]): string[] {
  return [...new Set(items.map((item) => item.category))];
}

/** The server orders categories by the database's collation, which may misplace Ґ, Є, І and Ї. */
function sortByCategory(items: ServiceItemResponse[], language: string): ServiceItemResponse[] {
  return listCategories(items)
    .sort((first, second) => first.localeCompare(second, language))
    .flatMap((category) => items.filter((item) => item.category === category));
}

export function useServicesOverview() {
  return useScreenQuery({
    queryKey: ['home', 'services'],
    queryFn: () => getServicesOverview(),
    meta: PERSISTED,
  });
}

export function useCatalogue() {
  const { language } = useTranslation().i18n;
  return useScreenQuery({
    queryKey: ['serviceItems', 'all'],
    queryFn: () => fetchAllItems((page) => listServiceItems(page)),
    select: useCallback(
      (items: ServiceItemResponse[]) => sortByCategory(items, language),
      [language],
    ),
    meta: PERSISTED,
  });
}

/** Not cached, because the order form and the edit form need the current values on mount. */
export function useServiceItem(itemId: string) {
  return useScreenQuery({
    queryKey: ['serviceItems', 'detail', itemId],
    queryFn: () => getServiceItem(itemId),
    gcTime: 0,
  });
}

/** Creates a catalogue item, or edits `item`. */
export function useServiceItemForm(item?: ServiceItemResponse) {
  const { t } = useTranslation();
  return useApiForm({
    schema: createServiceItemBody,
    defaultValues: {
      name: item?.name ?? '',
      category: item?.category ?? '',
      icon: item?.icon ?? 'other',
      price: item?.price ?? null,
      unit: item?.unit ?? '',
      active: item?.active ?? true,
    },
    submit: (values, changes) =>
      item ? updateServiceItem(item.id, changes) : createServiceItem(values),
    invalidates: ['serviceItems', 'home'],
    successMessage: t('common.saved'),
    onSuccess: goBack,
  });
}
