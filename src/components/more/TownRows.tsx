import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings-2';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionLabel } from '@/components/ui/content/SectionLabel';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { canOpenScreen } from '@/domain/accounts/screenAccess';
import { useUser } from '@/hooks/useSession';

import { TownTiles } from './TownTiles';

export function TownRows() {
  const { t } = useTranslation();
  const { role, townName } = useUser();
  return (
    <View className="gap-3">
      <SectionLabel label={townName} />
      <RowGroup>
        {role === 'manager' && (
          <Row
            icon={Settings}
            title={t('more.manage')}
            meta={t('more.manageHint')}
            onPress={() => router.push('/manage')}
          />
        )}
        {role === 'guard' && (
          <Row
            icon={Wrench}
            title={t('serviceRequests.faults.title')}
            meta={t('serviceRequests.faults.hint')}
            onPress={() => router.push('/requests')}
          />
        )}
        {role === 'owner' && (
          <Row
            icon={Users}
            title={t('more.household')}
            meta={t('more.householdHint')}
            onPress={() => router.push('/household')}
          />
        )}
        {/* A role that has Home opens the inbox from there. */}
        {!canOpenScreen(role, '(tabs)/index') && (
          <Row icon={Inbox} title={t('more.inbox')} onPress={() => router.push('/notifications')} />
        )}
      </RowGroup>
      <TownTiles />
    </View>
  );
}
