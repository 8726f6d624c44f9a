import Constants from 'expo-constants';
import { router } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { PushNotice } from '@/components/notifications/PushNotice';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { useUser } from '@/hooks/useSession';

import { ProfileCard } from './ProfileCard';
import { SettingsRows } from './SettingsRows';
import { SignOutButton } from './SignOutButton';
import { TownRows } from './TownRows';

export function MoreScreen() {
  const { t } = useTranslation();
  const { houseId } = useUser();
  return (
    <TabScreen title={t('common.tabs.more')}>
      <ScrollContent>
        <PushNotice />
        <ProfileCard />
        <TownRows />
        <SettingsRows />
        <RowGroup label={t('more.account')}>
          <Row
            icon={KeyRound}
            title={t('accounts.memberships.title')}
            onPress={() => router.push('/memberships')}
          />
          <Row
            icon={Smartphone}
            title={t('more.devices')}
            onPress={() => router.push('/devices')}
          />
          {!!houseId && (
            <Row
              icon={UserX}
              title={t('more.blockedAuthors')}
              onPress={() => router.push('/blocked-authors')}
            />
          )}
          <Row
            icon={HeartHandshake}
            title={t('legal.rules.title')}
            onPress={() => router.push('/rules')}
          />
          <Row
            icon={Lock}
            title={t('legal.privacy.title')}
            onPress={() => router.push('/privacy')}
          />
          <Row
            icon={Trash}
            tone="danger"
            title={t('more.deleteAccount')}
            onPress={() => router.push('/delete-account')}
          />
        </RowGroup>
        <SignOutButton />
        <Text variant="meta" color="muted" className="text-center">
          Sadyba {Constants.expoConfig?.version}
        </Text>
      </ScrollContent>
    </TabScreen>
  );
}
