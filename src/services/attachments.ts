import type { AxiosRequestConfig } from 'axios';

import { UPLOAD_TIMEOUT_MS } from '@/constants/limits';
import { getApiUrl, getRequestHeaders } from '@/http/client';
import { ApiError, isTemporaryError } from '@/http/errors';
import { uploadFile } from '@/http/generated/api';
import type { FileResponse } from '@/http/generated/api.schemas';
import { useUploadStore } from '@/stores/useUploadStore';

import { getErrorMessage, i18n } from './i18n';
import type { FileService, LocalFile } from './types';

/** A picked file that has not been attached yet. */
export interface LocalAttachment extends LocalFile {
  id: string;
}

export type Attachment = LocalAttachment | FileResponse;

export function isLocalAttachment(attachment: Attachment): attachment is LocalAttachment {
  return 'uri' in attachment;
}

export function isImage(file: { mime: string }): boolean {
  return file.mime.startsWith('image/');
}

export function getFileSource(fileId: string, params?: { thumbnail: boolean }) {
  return { uri: getApiUrl(`/files/${fileId}`, params), headers: getRequestHeaders() };
}

/** Adds `name` to the message of a lasting error, so that the user can tell which file to remove. */
function nameRefusedFile(error: unknown, name: string): unknown {
  if (isTemporaryError(error)) {
    return error;
  }
  const isRefusal = error instanceof ApiError;
  const reason = isRefusal ? getErrorMessage(error) : i18n.t('files.pickFailed');
  const message = i18n.t('files.refused', { name, reason });
  return isRefusal
    ? new ApiError(error.status, error.code, message)
    : new ApiError(422, 'unreadable_file', message);
}

async function uploadAttachment(
  files: FileService,
  attachment: LocalAttachment,
  recordClientId: string,
  options?: AxiosRequestConfig,
): Promise<string> {
  const { id, name } = attachment;
  // A file belongs to one record, so another record needs its own upload of `attachment`.
  const clientId = `${recordClientId}:${id}`;
  const upload = useUploadStore.getState()[id];
  if (upload?.fileId && upload.clientId === clientId) {
    return upload.fileId;
  }
  useUploadStore.setState({ [id]: { progress: 0 } });
  try {
    const file = await uploadFile(
      { clientId, name: name.slice(-200), file: await files.createUploadPart(attachment) },
      {
        ...options,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => useUploadStore.setState({ [id]: { progress } }),
      },
    );
    useUploadStore.setState({ [id]: { progress: 1, clientId, fileId: file.id } });
    return file.id;
  } catch (error) {
    useUploadStore.setState({ [id]: undefined });
    throw nameRefusedFile(error, name);
  }
}

/** Returns the `fileIds` of `attachments`. A retry skips the files that are already uploaded. */
export async function uploadAttachments(
  files: FileService,
  attachments: Attachment[],
  recordClientId: string,
  options?: AxiosRequestConfig,
): Promise<string[]> {
  const fileIds: string[] = [];
  for (const attachment of attachments) {
    fileIds.push(
      isLocalAttachment(attachment)
        ? await uploadAttachment(files, attachment, recordClientId, options)
        : attachment.id,
    );
  }
  return fileIds;
}
