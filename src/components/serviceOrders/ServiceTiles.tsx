import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Package from 'lucide-react-native/icons/package';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';
import { useServicesOverview } from '@/hooks/serviceOrders/useCatalogue';
import { useCalendar } from '@/hooks/useCalendar';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsManager } from '@/hooks/useSession';

import { getHouseholdNotes, getManagerNotes } from './tileNotes';

const TILES = [
  { name: 'bills', icon: Wallet, path: '/bills' },
  { name: 'requests', icon: MessageSquare, path: '/requests' },
  { name: 'sharing', icon: Car, path: '/sharing' },
  { name: 'orders', icon: Package, path: '/orders' },
] as const;

/** The tiles stay pressable if the overview query fails. */
export function ServiceTiles() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const hasLargeText = useHasLargeText();
  const isManager = useIsManager();
  const { data: overview, isLoading } = useServicesOverview();
  const notes =
    overview &&
    (isManager ? getManagerNotes(t, overview) : getHouseholdNotes(t, calendar, overview));

  return (
    <View className="flex-row flex-wrap gap-2">
      {TILES.map(({ name, icon, path }) => (
        <Card
          key={name}
          onPress={() => router.push(path)}
          className={hasLargeText ? 'w-full p-3.5' : 'grow basis-2/5 p-3.5'}
        >
          <IconTile icon={icon} />
          <Text variant="label" className="mt-3">
            {t(`serviceOrders.tiles.${isManager ? 'manager' : 'household'}.${name}`)}
          </Text>
          {isLoading && <SkeletonBlock className="mt-1 w-2/3" />}
          {notes && (
            <Text variant="meta" color={notes[name].color ?? 'muted'}>
              {notes[name].text}
            </Text>
          )}
        </Card>
      ))}
    </View>
  );
}
