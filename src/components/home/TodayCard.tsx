import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/actions/IconButton';
import { Text } from '@/components/ui/content/Text';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import type { DispatchSummary } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { WorkItemRow } from './WorkItemRow';

export function TodayCard({ dispatch }: { dispatch: DispatchSummary }) {
  const { t } = useTranslation();
  const { todayCount, doneTodayCount, todayItems } = dispatch;
  return (
    <RowGroup>
      <View className="flex-row items-center gap-3 py-2.5 pl-4 pr-3">
        <View className="flex-1">
          <Text role="heading" variant="header">
            {t('home.work.today')}
          </Text>
          <Text variant="meta" color="muted">
            {joinMeta(
              todayCount > 0
                ? t('home.work.planned', { total: todayCount })
                : t('home.work.nothingPlanned'),
              doneTodayCount > 0 && t('home.work.done', { total: doneTodayCount }),
            )}
          </Text>
        </View>
        <IconButton
          icon={Plus}
          label={t('serviceRequests.create')}
          requiresNetwork
          onPress={() => router.push('/requests/new')}
        />
      </View>
      {todayItems.map((item) => (
        <WorkItemRow key={item.id} item={item} />
      ))}
    </RowGroup>
  );
}
