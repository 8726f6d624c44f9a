import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/content/Avatar';
import { Card } from '@/components/ui/content/Card';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { useUser } from '@/hooks/useSession';
import { joinMeta } from '@/utils/text';

export function ProfileCard() {
  const { t } = useTranslation();
  const user = useUser();
  const location = user.houseNumber
    ? t('common.house', { number: user.houseNumber })
    : user.townName;
  return (
    <Card onPress={() => router.push('/profile')} className="flex-row items-center gap-3.5">
      <Avatar name={user.displayName} isHighlighted isLarge />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="meta" color="muted">
          {joinMeta(t(`common.roles.${user.role}`), location)}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Card>
  );
}
