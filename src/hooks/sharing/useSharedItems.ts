import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import {
  createSharedItem,
  getSharedItem,
  listBusyPeriods,
  listSharedItems,
  updateSharedItem,
} from '@/http/generated/api';
import type { SharedItemResponse } from '@/http/generated/api.schemas';
import { createSharedItemBody } from '@/http/generated/validation';
import { fetchAllItems } from '@/http/pagination';
import { getInitialItemOptions } from '@/http/queryClient';
import { type Attachment, uploadAttachments } from '@/services/attachments';
import { goBack } from '@/services/navigation';

export function useSharedItems() {
  return usePagedQuery({ queryKey: ['sharing', 'list', 'items'], fetchPage: listSharedItems });
}

export function useSharedItem(itemId: string) {
  return useScreenQuery({
    queryKey: ['sharing', 'detail', itemId],
    queryFn: () => getSharedItem(itemId),
    ...getInitialItemOptions<SharedItemResponse>('sharing', itemId),
  });
}

export function useBusyIntervals(itemId: string) {
  return useScreenQuery({
    queryKey: ['sharing', 'busyIntervals', itemId],
    queryFn: () => fetchAllItems((page) => listBusyPeriods(itemId, page)),
  });
}

/** Creates an item, or edits `item`. */
export function useSharedItemForm(item?: SharedItemResponse) {
  const { t } = useTranslation();
  const { files } = useServices();
  return useApiForm({
    schema: createSharedItemBody,
    defaultValues: {
      kind: item?.kind ?? 'tool',
      name: item?.name ?? '',
      rules: item?.rules ?? '',
      photos: (item?.photo ? [item.photo] : []) as Attachment[],
    },
    submit: async ({ photos, ...values }, { photos: changedPhotos, ...changes }) => {
      const fileIds = await uploadAttachments(files, photos, values.clientId);
      return item
        ? updateSharedItem(item.id, { ...changes, ...(changedPhotos && { fileIds }) })
        : createSharedItem({ ...values, fileIds });
    },
    invalidates: ['sharing', 'home'],
    successMessage: t('common.saved'),
    onSuccess: goBack,
  });
}

export function useSetItemActive(itemId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (active: boolean) => updateSharedItem(itemId, { active }),
    invalidates: ['sharing', 'home'],
    successMessage: t('common.saved'),
  });
}
