import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { Text } from '@/components/ui/content/Text';
import type { SharedItemResponse } from '@/http/generated/api.schemas';

import { ItemAvailability } from './ItemAvailability';
import { ItemPhoto } from './ItemPhoto';

export function ItemCard({ item }: { item: SharedItemResponse }) {
  const { t } = useTranslation();
  return (
    <Card
      className="flex-row items-center gap-3.5 p-2.5"
      onPress={() => router.push(`/sharing/${item.id}`)}
    >
      <ItemPhoto photo={item.photo} kind={item.kind} className="h-24 w-[34%]" />
      <View className="flex-1">
        <Text variant="meta" color="muted">
          {t(`sharing.kinds.${item.kind}`)}
        </Text>
        <Text variant="header" numberOfLines={2} className="mb-2">
          {item.name}
        </Text>
        <ItemAvailability item={item} />
      </View>
    </Card>
  );
}
