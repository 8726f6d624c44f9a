import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { Card } from '@/components/ui/content/Card';
import { SectionLabel } from '@/components/ui/content/SectionLabel';
import { Text } from '@/components/ui/content/Text';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { QueryView } from '@/components/ui/states/QueryView';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';
import { useBusyIntervals } from '@/hooks/sharing/useSharedItems';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsManager } from '@/hooks/useSession';
import type { SharedItemResponse } from '@/http/generated/api.schemas';
import { invalidateResources } from '@/http/queryClient';

import { BusyCalendar } from './BusyCalendar';
import { ItemAvailability } from './ItemAvailability';
import { ItemMenuButton } from './ItemMenuButton';
import { ItemPhoto } from './ItemPhoto';

export function ItemDetail({ item }: { item: SharedItemResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isManager = useIsManager();
  const busyIntervals = useBusyIntervals(item.id);
  const [day, setDay] = useState(() => calendar.getDay());

  return (
    <StackScreen
      title={t(`sharing.kinds.${item.kind}`)}
      action={isManager && <ItemMenuButton item={item} />}
      footer={
        !isManager && (
          <Button
            label={t('sharing.form.open')}
            isDisabled={!item.active}
            requiresNetwork
            onPress={() => router.push(`/sharing/${item.id}/borrow?day=${day}`)}
          />
        )
      }
    >
      <ScrollContent onRefresh={() => invalidateResources(['sharing'])}>
        <Card className="p-0">
          <ItemPhoto
            photo={item.photo}
            kind={item.kind}
            isFullSize
            className="aspect-[2/1] w-full rounded-none"
          />
          <View className="gap-2 p-4">
            <Text role="heading" variant="heading">
              {item.name}
            </Text>
            <ItemAvailability item={item} />
            {!!item.rules && <Text color="muted">{item.rules}</Text>}
          </View>
        </Card>
        <SectionLabel label={t('sharing.calendar.title')} />
        <QueryView query={busyIntervals} skeleton={<SkeletonBlock className="h-80 rounded-2xl" />}>
          {(intervals) => (
            <BusyCalendar busyIntervals={intervals} selectedDay={day} onSelect={setDay} />
          )}
        </QueryView>
      </ScrollContent>
    </StackScreen>
  );
}
