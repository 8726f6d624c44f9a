import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import {
  assignRequest,
  createRequest,
  getRequest,
  listMembers,
  listRequests,
  updateRequestStatus,
} from '@/http/generated/api';
import type {
  ListRequestsParams,
  RequestCategory,
  RequestDetailResponse,
  RequestResponse,
  RequestStatus,
} from '@/http/generated/api.schemas';
import { createRequestBody } from '@/http/generated/validation';
import { fetchAllItems } from '@/http/pagination';
import { cacheDetail, getInitialItemOptions, PERSISTED } from '@/http/queryClient';
import { type Attachment, uploadAttachments } from '@/services/attachments';

export function useRequests(params: ListRequestsParams) {
  return usePagedQuery({
    queryKey: ['requests', 'list', params],
    fetchPage: (page) => listRequests({ ...page, ...params }),
    isPersisted: true,
  });
}

/** Starts from the list's copy, so that any listed request accepts a message offline. */
export function useRequest(requestId: string) {
  const listCopyOptions = getInitialItemOptions<RequestResponse>('requests', requestId);
  return useScreenQuery({
    queryKey: ['requests', 'detail', requestId],
    queryFn: () => getRequest(requestId),
    meta: PERSISTED,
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
  return useApiForm({
    schema: createRequestBody,
    defaultValues: {
      category: 'other' as RequestCategory,
      description: '',
      attachments: [] as Attachment[],
    },
    submit: async ({ attachments, ...fields }) =>
      createRequest({
        ...fields,
        fileIds: await uploadAttachments(files, attachments, fields.clientId),
      }),
    invalidates: ['requests', 'home'],
    successMessage: t('serviceRequests.form.sent'),
    onSuccess: (request) => {
      cacheDetail('requests', request);
      router.replace(`/requests/${request.id}`);
    },
  });
}

export function useUpdateRequestStatus(requestId: string) {
  return useApiMutation({
    mutationFn: (status: RequestStatus) => updateRequestStatus(requestId, { status }),
    invalidates: ['requests', 'home'],
    onSuccess: (request) => cacheDetail('requests', request),
  });
}

export function useAssignRequest(requestId: string) {
  return useApiMutation({
    mutationFn: (assigneeId: string | null) => assignRequest(requestId, { assigneeId }),
    invalidates: ['requests'],
    onSuccess: (request) => cacheDetail('requests', request),
  });
}

export function useManagers() {
  return useScreenQuery({
    queryKey: ['members', 'managers'],
    queryFn: async () => {
      const staff = await fetchAllItems((page) => listMembers({ ...page, isStaff: true }));
      return staff.filter((member) => member.role === 'manager');
    },
  });
}
