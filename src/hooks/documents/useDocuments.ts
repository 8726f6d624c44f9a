import { queryOptions } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCalendar } from '@/hooks/useCalendar';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import {
  createDocument,
  createDocumentVersion,
  deleteDocument,
  getDocument,
  listDocuments,
  updateDocument,
} from '@/http/generated/api';
import type { DocumentGroup, DocumentResponse } from '@/http/generated/api.schemas';
import { createDocumentBody } from '@/http/generated/validation';
import { fetchAllItems } from '@/http/pagination';
import { PERSISTED, queryClient } from '@/http/queryClient';
import { type Attachment, uploadAttachments } from '@/services/attachments';
import { goBack } from '@/services/navigation';

const DETAILS_SCHEMA = createDocumentBody.pick({ title: true, group: true, datedOn: true });

/** The whole list is persisted, so every document that was opened once can be found offline. */
const DOCUMENTS_QUERY = queryOptions({
  queryKey: ['documents', 'all'],
  queryFn: () => fetchAllItems((page) => listDocuments(page)),
  meta: PERSISTED,
});

export function useDocuments() {
  return useScreenQuery(DOCUMENTS_QUERY);
}

/** Persisted too, because a post or a notification opens it without the list. */
export function useDocument(documentId: string) {
  const list = queryClient.getQueryState(DOCUMENTS_QUERY.queryKey);
  return useScreenQuery({
    queryKey: ['documents', 'detail', documentId],
    queryFn: () => getDocument(documentId),
    initialData: () => list?.data?.find(({ id }) => id === documentId),
    initialDataUpdatedAt: list?.dataUpdatedAt,
    staleTime: 0,
    meta: PERSISTED,
  });
}

/** The schema and the upload of a form's `files`, which holds exactly one file. */
function useDocumentFile() {
  const { t } = useTranslation();
  const services = useServices();
  return {
    filesSchema: z
      .array(z.unknown())
      .refine((files) => files.length === 1, { message: t('documents.form.fileMissing') }),
    uploadFile: async (files: Attachment[], clientId: string) => {
      const [fileId = ''] = await uploadAttachments(services.files, files, clientId);
      return fileId;
    },
  };
}

export function useNewDocumentForm() {
  const { t } = useTranslation();
  const { filesSchema, uploadFile } = useDocumentFile();
  return useApiForm({
    schema: DETAILS_SCHEMA.extend({
      files: filesSchema,
      isForHouse: z.boolean(),
      houseId: z.string(),
    })
      // Without this rule, a private document with no house chosen would go to the whole town.
      .refine(({ isForHouse, houseId }) => !isForHouse || !!houseId, {
        path: ['houseId'],
        message: t('documents.form.houseMissing'),
      }),
    defaultValues: {
      files: [] as Attachment[],
      title: '',
      group: 'rules' as DocumentGroup,
      datedOn: useCalendar().getDay(),
      isForHouse: false,
      houseId: '',
    },
    submit: async ({ files, isForHouse, houseId, ...values }) =>
      createDocument({
        ...values,
        houseId: isForHouse ? houseId : null,
        fileId: await uploadFile(files, values.clientId),
      }),
    invalidates: ['documents'],
    successMessage: t('common.saved'),
    onSuccess: goBack,
  });
}

export function useEditDocumentForm({ id, title, group, currentVersion }: DocumentResponse) {
  const { t } = useTranslation();
  return useApiForm({
    schema: DETAILS_SCHEMA,
    defaultValues: { title, group, datedOn: currentVersion.datedOn },
    submit: (_values, changes) => updateDocument(id, changes),
    invalidates: ['documents', 'posts'],
    successMessage: t('common.saved'),
    onSuccess: goBack,
  });
}

export function useDocumentVersionForm(documentId: string, onSuccess: () => void) {
  const { t } = useTranslation();
  const { filesSchema, uploadFile } = useDocumentFile();
  return useApiForm({
    schema: DETAILS_SCHEMA.pick({ datedOn: true }).extend({ files: filesSchema }),
    defaultValues: { files: [] as Attachment[], datedOn: useCalendar().getDay() },
    submit: async ({ files, ...values }) =>
      createDocumentVersion(documentId, {
        ...values,
        fileId: await uploadFile(files, values.clientId),
      }),
    invalidates: ['documents'],
    successMessage: t('common.saved'),
    onSuccess,
  });
}

export function useDeleteDocument(documentId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => deleteDocument(documentId),
    invalidates: ['documents', 'posts'],
    successMessage: t('documents.delete.done'),
    onSuccess: goBack,
  });
}
