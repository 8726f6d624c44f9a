import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { OrderRow } from '@/components/serviceOrders/OrderRow';
import { RefusedMessagesNotice } from '@/components/serviceRequests/RefusedMessagesNotice';
import { RequestRow } from '@/components/serviceRequests/RequestRow';
import { IconButton } from '@/components/ui/actions/IconButton';
import { PagedList } from '@/components/ui/lists/PagedList';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useCalendar } from '@/hooks/useCalendar';
import { useSchedule } from '@/hooks/work/useSchedule';

export function WorkScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const schedule = useSchedule();
  return (
    <TabScreen
      title={t('common.tabs.work')}
      offlineMessage={t('work.offline')}
      action={
        <IconButton
          icon={History}
          label={t('work.history')}
          onPress={() => router.push('/requests')}
        />
      }
    >
      <PagedList
        query={schedule}
        header={<RefusedMessagesNotice />}
        getSectionLabel={({ group, at }) =>
          group === 'planned' ? calendar.formatDay(at) : t(`work.groups.${group}`)
        }
        renderItem={({ record }) =>
          'serviceId' in record ? <OrderRow order={record} /> : <RequestRow request={record} />
        }
        empty={
          <EmptyState icon={Wrench} title={t('work.emptyTitle')} message={t('work.emptyMessage')} />
        }
      />
    </TabScreen>
  );
}
