import { randomUUID } from 'expo-crypto';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useServices } from '@/hooks/useServices';
import { getApiUrl, getRequestHeaders, sendRequest } from '@/http/client';

const MIME_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export interface ExportRequest {
  path: string;
  params?: Record<string, string | boolean | undefined>;
  /** The file's name without its extension. */
  name: string;
  format: keyof typeof MIME_TYPES;
}

/** Downloads a document that the server renders, and opens the share sheet with it. */
export function useShareExport() {
  const { files, sharing } = useServices();

  async function downloadExport({ path, params, name, format }: ExportRequest): Promise<string> {
    try {
      return await files.downloadFile({
        url: getApiUrl(path, params),
        headers: getRequestHeaders(),
        // An export changes with the data, so an earlier download must not be reused.
        cacheKey: randomUUID(),
        name: `${name}.${format}`,
      });
    } catch (error) {
      // A native download drops the response's body, so this throws the server's own refusal.
      await sendRequest({ url: path, method: 'GET', params });
      throw error;
    }
  }

  return useApiMutation({
    mutationFn: async (request: ExportRequest) =>
      sharing.shareFile(await downloadExport(request), MIME_TYPES[request.format]),
    invalidates: [],
  });
}
