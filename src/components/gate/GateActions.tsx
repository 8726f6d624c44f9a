import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TileRow } from '@/components/ui/content/TileRow';
import { useVisitors } from '@/hooks/gate/useGateLists';

import { EmergencyTile } from './EmergencyTile';
import { GateTile } from './GateTile';

export function GateActions() {
  const { t } = useTranslation();
  const visitorCount = useVisitors().data?.length;
  return (
    <View className="gap-2">
      <TileRow>
        <GateTile
          icon={BellRing}
          tone="info"
          label={t('entryRequests.title')}
          onPress={() => router.push('/entry-requests/new')}
        />
        <GateTile
          icon={Users}
          tone="success"
          label={t('gate.inside.title')}
          count={visitorCount}
          onPress={() => router.push('/pass-entries/inside')}
        />
      </TileRow>
      <TileRow>
        <GateTile
          icon={NotebookPen}
          label={t('gate.entry.title')}
          onPress={() => router.push('/pass-entries/new')}
        />
        <EmergencyTile />
      </TileRow>
    </View>
  );
}
