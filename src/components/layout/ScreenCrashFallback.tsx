import { type ErrorBoundaryProps, router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreenQueryHashes } from '@/hooks/useScreenQueryHashes';
import { queryClient } from '@/http/queryClient';
import { reportError } from '@/services/crashReports';
import { goBack } from '@/services/navigation';

import { FallbackScreen } from './FallbackScreen';

/** Also deletes the stored copies. The town is kept, because it has the guard desk's phone. */
function removeQueries(queryHashes: Set<string>): void {
  queryClient.removeQueries({
    predicate: ({ queryHash, queryKey }) => queryHashes.has(queryHash) && queryKey[0] !== 'town',
  });
}

/** The error boundary of each signed-in screen. */
export function ScreenCrashFallback({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const queryHashes = useScreenQueryHashes();

  useEffect(() => {
    reportError(error);
    removeQueries(queryHashes);
  }, [error, queryHashes]);

  return (
    <FallbackScreen
      icon={TriangleAlert}
      tone="warning"
      title={t('common.screenCrash.title')}
      message={t('common.screenCrash.message')}
      action={{ label: t('common.retry'), onPress: () => void retry() }}
      onBack={router.canGoBack() ? goBack : undefined}
    />
  );
}
