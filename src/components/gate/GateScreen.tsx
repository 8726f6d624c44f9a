import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { ConnectionBadge } from '@/components/alarms/ConnectionBadge';
import { UrgentIncidentCards } from '@/components/alarms/UrgentIncidentCards';
import { RecentEntryRequests } from '@/components/entryRequests/RecentEntryRequests';
import { GateSearch } from '@/components/passes/GateSearch';
import { QueuedEntries } from '@/components/passes/QueuedEntries';
import { RecentEntries } from '@/components/passes/RecentEntries';
import { PushNotice } from '@/components/notifications/PushNotice';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { useActivePasses } from '@/hooks/passes/usePasses';
import { invalidateResources } from '@/http/queryClient';

export function GateScreen() {
  const { t } = useTranslation();
  const passCount = useActivePasses().data?.length;
  return (
    <TabScreen
      title={t('common.tabs.gate')}
      action={<ConnectionBadge />}
      offlineMessage={t('passes.offline.gate')}
    >
      <PushNotice className="px-4 pb-3" />
      <ScrollContent
        onRefresh={() =>
          invalidateResources(['passes', 'passEntries', 'entryRequests', 'incidents'])
        }
      >
        <UrgentIncidentCards />
        <GateSearch />
        <RowGroup>
          <Row
            icon={UserPlus}
            title={t('entryRequests.title')}
            meta={t('entryRequests.form.submit')}
            onPress={() => router.push('/entry-requests/new')}
          />
          <Row
            icon={QrCode}
            title={t('passes.gate.activePasses')}
            value={passCount?.toString()}
            onPress={() => router.push('/passes')}
          />
        </RowGroup>
        <RecentEntryRequests />
        <QueuedEntries />
        <RecentEntries />
      </ScrollContent>
    </TabScreen>
  );
}
