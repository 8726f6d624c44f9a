import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { SwitchRow } from '@/components/ui/lists/SwitchRow';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { QueryView } from '@/components/ui/states/QueryView';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import {
  useChangeCategory,
  useNotificationSettings,
  usePendingCategoryChanges,
} from '@/hooks/notifications/useNotifications';
import { useUser } from '@/hooks/useSession';
import {
  NotificationCategory,
  type NotificationSettings,
  type Role,
} from '@/http/generated/api.schemas';
import { useIsOffline } from '@/stores/useConnectionStore';

import { CATEGORY_ICONS } from './categoryIcons';
import { PushNotice } from './PushNotice';

const URGENT_CATEGORIES: NotificationCategory[] = ['security', 'entry_requests'];
/** The categories that the server sends to each role. */
const CATEGORIES_BY_ROLE: Record<Role, NotificationCategory[]> = {
  owner: Object.values(NotificationCategory),
  resident: Object.values(NotificationCategory),
  manager: ['news', 'requests', 'bills', 'orders', 'events', 'polls', 'reservations'],
  guard: ['security', 'entry_requests', 'guests', 'outages', 'requests'],
  accountant: ['bills'],
  technician: ['requests', 'orders'],
};

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const categories = CATEGORIES_BY_ROLE[useUser().role];
  const urgentCategories = URGENT_CATEGORIES.filter((category) => categories.includes(category));
  const optionalCategories = categories.filter((category) => !URGENT_CATEGORIES.includes(category));
  const settings = useNotificationSettings();
  const { mutate: changeCategory } = useChangeCategory();
  const pendingChanges = usePendingCategoryChanges();

  function renderSwitches({ mutedCategories }: NotificationSettings) {
    const isMuted = (category: NotificationCategory) =>
      pendingChanges.findLast((change) => change.category === category)?.isMuted ??
      mutedCategories.includes(category);
    return (
      <RowGroup>
        {urgentCategories.map((category) => (
          <Row
            key={category}
            icon={CATEGORY_ICONS[category]}
            title={t(`notifications.categories.${category}`)}
            value={t('notifications.alwaysOn')}
          />
        ))}
        {optionalCategories.map((category) => (
          <SwitchRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            title={t(`notifications.categories.${category}`)}
            isOn={!isMuted(category)}
            isDisabled={isOffline}
            onChange={(isOn) => changeCategory({ category, isMuted: !isOn })}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <StackScreen title={t('notifications.title')}>
      <ScrollContent onRefresh={settings.refetch}>
        <PushNotice />
        <Text color="muted">{t('notifications.settingsHint')}</Text>
        <QueryView query={settings} skeleton={<RowsSkeleton rowCount={categories.length} />}>
          {renderSwitches}
        </QueryView>
      </ScrollContent>
    </StackScreen>
  );
}
