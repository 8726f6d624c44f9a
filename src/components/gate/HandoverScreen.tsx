import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { PagedList } from '@/components/ui/lists/PagedList';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useVisitors } from '@/hooks/gate/useGateLists';
import { useHandoverNotes } from '@/hooks/gate/useHandover';

import { HandoverNote } from './HandoverNote';

export function HandoverScreen() {
  const { t } = useTranslation();
  const visitorCount = useVisitors().data?.length;
  return (
    <StackScreen
      title={t('gate.handover.title')}
      offlineMessage={t('gate.offline')}
      footer={
        <Button
          label={t('gate.handover.write')}
          icon={Pencil}
          onPress={() => router.push('/handover/new')}
        />
      }
    >
      <PagedList
        query={useHandoverNotes()}
        layout="cards"
        header={
          <RowGroup>
            <Row
              icon={Users}
              tone="success"
              title={t('gate.inside.title')}
              value={visitorCount?.toString()}
              onPress={() => router.push('/pass-entries/inside')}
            />
          </RowGroup>
        }
        renderItem={(note) => <HandoverNote note={note} />}
        empty={
          <EmptyState
            icon={ClipboardList}
            title={t('gate.handover.emptyTitle')}
            message={t('gate.handover.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
