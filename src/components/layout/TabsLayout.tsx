import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Cctv from 'lucide-react-native/icons/cctv';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Fence from 'lucide-react-native/icons/fence';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Shield from 'lucide-react-native/icons/shield';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';

import { GuardWatcher } from '@/components/alarms/GuardWatcher';
import { type Tab, TabBar } from '@/components/ui/screens/TabBar';
import { useUser } from '@/hooks/useSession';

export function TabsLayout() {
  const { t } = useTranslation();
  const isGuard = useUser().role === 'guard';
  const memberTabs: Tab[] = [
    { name: 'index', label: t('common.tabs.feed'), icon: Newspaper },
    { name: 'services', label: t('common.tabs.services'), icon: LayoutGrid },
    { name: 'security', label: t('common.tabs.security'), icon: Shield },
    { name: 'bookings', label: t('common.tabs.bookings'), icon: CalendarDays },
  ];
  const guardTabs: Tab[] = [
    { name: 'gate', label: t('common.tabs.gate'), icon: Fence },
    { name: 'alarms', label: t('common.tabs.alarms'), icon: Siren },
    { name: 'surveillance', label: t('common.tabs.cameras'), icon: Cctv },
  ];
  const moreTab: Tab = { name: 'more', label: t('common.tabs.more'), icon: Ellipsis };
  const tabs = [...(isGuard ? guardTabs : memberTabs), moreTab];

  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      >
        <Tabs.Protected guard={!isGuard}>
          {memberTabs.map(({ name }) => (
            <Tabs.Screen key={name} name={name} />
          ))}
        </Tabs.Protected>
        <Tabs.Protected guard={isGuard}>
          {guardTabs.map(({ name }) => (
            <Tabs.Screen key={name} name={name} />
          ))}
        </Tabs.Protected>
        <Tabs.Screen name={moreTab.name} />
      </Tabs>
      {isGuard && <GuardWatcher />}
    </>
  );
}
