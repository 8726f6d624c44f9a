import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { getFileSource } from '@/services/attachments';

/** Downloads a file once, and returns its local URI. */
export function useDownloadedFile(fileId: string, name: string, isRetained: boolean) {
  const { files } = useServices();
  return useQuery({
    queryKey: ['downloads', fileId],
    queryFn: () => {
      const { uri, headers } = getFileSource(fileId);
      return files.downloadFile({ url: uri, headers, cacheKey: fileId, name, isRetained });
    },
    // A file that is already on the phone opens offline.
    networkMode: 'offlineFirst',
    staleTime: 'static',
    gcTime: 0,
  });
}
