import { ApiError, NetworkError } from '@/http/errors';
import type { FileService, LocalFile } from '@/services/types';

function chooseFiles(accept: string, multiple = false): Promise<LocalFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])].map((file) => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          mime: file.type,
          size: file.size,
        })),
      );
    input.click();
  });
}

async function readBlob({ uri }: LocalFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.readAsDataURL(blob);
  });
}

const downloadUrls = new Map<string, string>();

export const browserFiles: FileService = {
  pickPhotos: (maxCount) => chooseFiles('image/*', maxCount > 1),
  takePhoto: () => chooseFiles('image/*'),
  pickDocument: (mimeTypes) => chooseFiles(mimeTypes.join(',')),
  createUploadPart: async (file) =>
    new File([await readBlob(file)], file.name, { type: file.mime }),
  // An object URL ends with the page; a data URL survives a reload inside the queue's row.
  retainFile: async (file) => ({ ...file, uri: await readDataUrl(await readBlob(file)) }),
  releaseFile: async ({ uri }) => URL.revokeObjectURL(uri),

  async downloadFile({ url, headers, cacheKey }) {
    const cachedUrl = downloadUrls.get(cacheKey);
    if (cachedUrl) {
      return cachedUrl;
    }
    const response = await fetch(url, { headers }).catch(() => {
      throw new NetworkError('unreachable');
    });
    if (!response.ok) {
      throw new ApiError(response.status, 'download_failed');
    }
    const objectUrl = URL.createObjectURL(await response.blob());
    downloadUrls.set(cacheKey, objectUrl);
    return objectUrl;
  },

  async clearDownloads() {
    downloadUrls.forEach((url) => URL.revokeObjectURL(url));
    downloadUrls.clear();
  },
};
