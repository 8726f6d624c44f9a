import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import QrCode from 'lucide-react-native/icons/qr-code';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { ConnectionBadge } from '@/components/alarms/ConnectionBadge';
import { UrgentIncidentCards } from '@/components/alarms/UrgentIncidentCards';
import { RecentEntryRequests } from '@/components/entryRequests/RecentEntryRequests';
import { PushNotice } from '@/components/notifications/PushNotice';
import { QueuedEntries } from '@/components/passes/QueuedEntries';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { useActivePasses } from '@/hooks/passes/usePasses';
import { invalidateResources } from '@/http/queryClient';

import { GateActions } from './GateActions';
import { GateSearch } from './GateSearch';
import { LatestHandoverNote } from './LatestHandoverNote';
import { RecentEntries } from './RecentEntries';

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
          invalidateResources([
            'passes',
            'passEntries',
            'entryRequests',
            'incidents',
            'cars',
            'houses',
            'handoverNotes',
          ])
        }
      >
        <UrgentIncidentCards />
        <GateSearch />
        <GateActions />
        <LatestHandoverNote />
        <RecentEntryRequests />
        <QueuedEntries />
        <RowGroup>
          <Row
            icon={ClipboardList}
            title={t('gate.handover.title')}
            onPress={() => router.push('/handover')}
          />
          <Row
            icon={Wrench}
            title={t('gate.reportFault')}
            onPress={() => router.push('/requests/new')}
          />
          <Row
            icon={QrCode}
            title={t('passes.gate.activePasses')}
            value={passCount?.toString()}
            onPress={() => router.push('/passes')}
          />
        </RowGroup>
        <RecentEntries />
      </ScrollContent>
    </TabScreen>
  );
}
