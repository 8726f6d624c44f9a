import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Cctv from 'lucide-react-native/icons/cctv';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Fence from 'lucide-react-native/icons/fence';
import Gauge from 'lucide-react-native/icons/gauge';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Shield from 'lucide-react-native/icons/shield';
import Siren from 'lucide-react-native/icons/siren';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { type Tab, TabBar } from '@/components/ui/screens/TabBar';
import { IsTabContext } from '@/components/ui/screens/TabScreen';
import { canOpenScreen } from '@/domain/accounts/screenAccess';
import { useUser } from '@/hooks/useSession';

import { RoleGuard } from './RoleGuard';

export function TabsLayout() {
  const { t } = useTranslation();
  const { role } = useUser();
  const allTabs: Tab[] = [
    { name: 'index', label: t('common.tabs.feed'), icon: Newspaper },
    { name: 'services', label: t('common.tabs.services'), icon: LayoutGrid },
    { name: 'security', label: t('common.tabs.security'), icon: Shield },
    { name: 'bookings', label: t('common.tabs.bookings'), icon: CalendarDays },
    { name: 'gate', label: t('common.tabs.gate'), icon: Fence },
    { name: 'alarms', label: t('common.tabs.alarms'), icon: Siren },
    { name: 'surveillance', label: t('common.tabs.cameras'), icon: Cctv },
    { name: 'money', label: t('common.tabs.bills'), icon: ReceiptText },
    { name: 'readings', label: t('common.tabs.meters'), icon: Gauge },
    { name: 'register', label: t('common.tabs.houses'), icon: House },
    { name: 'work', label: t('common.tabs.work'), icon: Wrench },
    { name: 'more', label: t('common.tabs.more'), icon: Ellipsis },
  ];
  const tabs = allTabs.filter(({ name }) => canOpenScreen(role, `(tabs)/${name}`));

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <RoleGuard routeName={`(tabs)/${route.name}`}>
          <IsTabContext value>{children}</IsTabContext>
        </RoleGuard>
      )}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {/* For a role without Home, `/` opens its first tab. */}
      <Tabs.Protected guard={canOpenScreen(role, '(tabs)/index')}>
        <Tabs.Screen name="index" />
      </Tabs.Protected>
      {tabs
        .filter(({ name }) => name !== 'index')
        .map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
    </Tabs>
  );
}
