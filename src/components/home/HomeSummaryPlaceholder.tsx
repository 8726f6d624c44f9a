import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { Notice } from '@/components/ui/states/Notice';
import { Skeleton } from '@/components/ui/states/Skeleton';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';
import { useIsOffline } from '@/stores/useConnectionStore';

interface HomeSummaryPlaceholderProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Compact loading and error states, because the feed below renders the full-size ones. */
export function HomeSummaryPlaceholder({ hasFailed, onRetry }: HomeSummaryPlaceholderProps) {
  const { t } = useTranslation();
  if (useIsOffline()) {
    return null;
  }
  if (hasFailed) {
    return (
      <Notice icon={CloudAlert} tone="warning" message={t('home.loadFailed')} onPress={onRetry} />
    );
  }
  return (
    <Skeleton>
      <View className="flex-row gap-2">
        {[0, 1].map((index) => (
          <Card key={index} className="flex-1 gap-2.5">
            <SkeletonBlock className="h-3 w-1/2" />
            <SkeletonBlock className="h-5 w-4/5" />
            <SkeletonBlock className="h-3 w-2/3" />
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}
