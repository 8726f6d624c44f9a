import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/hooks/usePagedQuery';
import { isAccessError } from '@/http/errors';
import { getErrorMessage } from '@/services/i18n';
import { useIsOffline } from '@/stores/useConnectionStore';

import { DetailSkeleton } from './DetailSkeleton';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading, offline, unavailable or error state. */
export function QueryView<Data>({
  query,
  skeleton = <DetailSkeleton />,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isAccessError(query.error)) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('common.errors.unavailableTitle')}
        message={getErrorMessage(query.error)}
      />
    );
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (isOffline) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('common.offline.title')}
        message={t('common.offline.notCached')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CloudAlert}
        title={t('common.errors.loadTitle')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return <Skeleton>{skeleton}</Skeleton>;
}
