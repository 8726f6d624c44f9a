import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getPrivacyNotice } from '@/http/generated/api';
import { PERSISTED } from '@/http/queryClient';
import { usePreferencesStore } from '@/stores/usePreferencesStore';

export function usePrivacyNotice() {
  const language = usePreferencesStore((state) => state.language);
  return useScreenQuery({
    queryKey: ['town', 'privacyNotice', language],
    queryFn: () => getPrivacyNotice(),
    meta: PERSISTED,
  });
}
