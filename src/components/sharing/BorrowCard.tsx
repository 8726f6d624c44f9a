import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsManager } from '@/hooks/useSession';
import type { BorrowResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { BorrowBadge } from './BorrowBadge';
import { ItemPhoto } from './ItemPhoto';

export function BorrowCard({ borrow }: { borrow: BorrowResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isManager = useIsManager();
  const { userName, houseNumber } = borrow;
  return (
    <Card
      className="flex-row items-center gap-3.5 p-2.5"
      onPress={() => router.push(`/borrows/${borrow.id}`)}
    >
      <ItemPhoto photo={borrow.itemPhoto} kind={borrow.itemKind} className="size-20" />
      <View className="flex-1 items-start">
        <Text variant="header" numberOfLines={2}>
          {borrow.itemName}
        </Text>
        {isManager && (
          <Text variant="meta" numberOfLines={2}>
            {joinMeta(houseNumber && t('common.house', { number: houseNumber }), userName)}
          </Text>
        )}
        <Text variant="meta" color="muted" className="mb-2">
          {calendar.formatRange(borrow.start, borrow.end)}
        </Text>
        <BorrowBadge borrow={borrow} />
      </View>
    </Card>
  );
}
