import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useApiForm } from '@/hooks/useApiForm';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import { useIsManager } from '@/hooks/useSession';
import {
  createRequest,
  getRequest,
  getRequestReport,
  listMembers,
  listRequests,
} from '@/http/generated/api';
import type {
  ListRequestsParams,
  RequestCategory,
  RequestDetailResponse,
  RequestPriority,
  RequestResponse,
} from '@/http/generated/api.schemas';
import { createRequestBody } from '@/http/generated/validation';
import { fetchAllItems } from '@/http/pagination';
import { cacheDetail, getInitialItemOptions, PERSISTED, queryClient } from '@/http/queryClient';
import { type Attachment, uploadAttachments } from '@/services/attachments';
import { i18n } from '@/services/i18n';
import { useIsOffline } from '@/stores/useConnectionStore';

const DETAIL_KEY = ['requests', 'detail'] as const;

// A default, so that a request is also stored when it comes from a write and not from its query.
queryClient.setQueryDefaults(DETAIL_KEY, { meta: PERSISTED });

const REQUEST_FORM_SCHEMA = createRequestBody
  .extend({ isForHouse: z.boolean() })
  .refine(({ isForHouse, houseId }) => !isForHouse || !!houseId, {
    path: ['houseId'],
    error: () => i18n.t('common.validation.choose'),
  });

export function useRequests(params: ListRequestsParams) {
  return usePagedQuery({
    queryKey: ['requests', 'list', params],
    fetchPage: (page) => listRequests({ ...page, ...params }),
    isPersisted: !params.search,
    isSearch: !!params.search,
  });
}

/** Returns the requests that were filed or opened on this phone, the latest updated first. */
function listCachedRequests(): RequestResponse[] {
  return queryClient
    .getQueriesData<RequestResponse>({ queryKey: DETAIL_KEY })
    .flatMap(([_key, request]) => request ?? [])
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

/** While offline, `includesCached` adds the cached requests that the stored list lacks. */
export function useRequestList(params: ListRequestsParams, includesCached: boolean) {
  const query = useRequests(params);
  const isOffline = useIsOffline();
  const listedIds = new Set(query.data?.map(({ id }) => id));
  const missingRequests =
    isOffline && includesCached ? listCachedRequests().filter(({ id }) => !listedIds.has(id)) : [];
  return missingRequests.length > 0
    ? { ...query, data: [...missingRequests, ...(query.data ?? [])] }
    : query;
}

/** Starts from the list's copy, so that any listed request accepts a message offline. */
export function useRequest(requestId: string) {
  const listCopyOptions = getInitialItemOptions<RequestResponse>('requests', requestId);
  return useScreenQuery({
    queryKey: [...DETAIL_KEY, requestId],
    queryFn: () => getRequest(requestId),
    ...listCopyOptions,
    initialData: (): RequestDetailResponse | undefined => {
      const listCopy = listCopyOptions.initialData();
      return (
        listCopy && {
          ...listCopy,
          attachments: [],
          timeline: [],
          allowedStatuses: [],
          linkedRequests: [],
          hasRecipients: !listCopy.hasHouseholdLeft,
        }
      );
    },
  });
}

export function useRequestForm() {
  const { t } = useTranslation();
  const { files } = useServices();
  const { houseId: routeHouseId } = useLocalSearchParams<{ houseId?: string }>();
  return useApiForm({
    schema: REQUEST_FORM_SCHEMA,
    defaultValues: {
      category: 'other' as RequestCategory,
      description: '',
      attachments: [] as Attachment[],
      isUrgent: false,
      isForHouse: useIsManager(),
      houseId: routeHouseId ?? null,
      location: '',
      callerName: '',
      callerPhone: '',
    },
    submit: async ({ attachments, isUrgent, isForHouse, houseId, location, ...fields }) => {
      const priority: RequestPriority = isUrgent ? 'urgent' : 'normal';
      return createRequest({
        ...fields,
        ...(isForHouse ? { houseId } : { location }),
        priority,
        fileIds: await uploadAttachments(files, attachments, fields.clientId),
      });
    },
    invalidates: ['requests', 'home'],
    successMessage: t('serviceRequests.form.sent'),
    onSuccess: (request) => {
      cacheDetail('requests', request);
      router.replace(`/requests/${request.id}`);
    },
  });
}

/** The technicians, then the managers. */
export function useAssignees() {
  return useScreenQuery({
    queryKey: ['members', 'assignees'],
    queryFn: async () => {
      const staff = await fetchAllItems((page) => listMembers({ ...page, isStaff: true }));
      return ['technician', 'manager'].flatMap((role) =>
        staff.filter((member) => member.role === role),
      );
    },
  });
}

export function useRequestReport(period: string) {
  return useScreenQuery({
    queryKey: ['requests', 'report', period],
    queryFn: () => getRequestReport({ period }),
  });
}
