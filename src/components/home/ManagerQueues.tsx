import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Package from 'lucide-react-native/icons/package';
import PackageX from 'lucide-react-native/icons/package-x';
import Siren from 'lucide-react-native/icons/siren';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import type { HomeResponse } from '@/http/generated/api.schemas';

// The server caps each queue's count at this value.
const MAX_COUNT = 100;

/** The queues that are not empty, most urgent first. */
export function listWaitingQueues({ alarm, requests, queues }: HomeResponse) {
  const allQueues = [
    {
      name: 'incidents',
      count: alarm.openIncidentCount,
      icon: Siren,
      tone: 'danger',
      path: '/security',
    },
    {
      name: 'unansweredRequests',
      count: requests?.longUnansweredCount,
      icon: Clock,
      tone: 'warning',
      path: '/requests?filter=unanswered',
    },
    {
      name: 'payments',
      count: queues?.paymentReviewCount,
      icon: Wallet,
      tone: 'warning',
      path: '/payment-reviews',
    },
    {
      name: 'lateReturns',
      count: queues?.sharing.lateCount,
      icon: PackageX,
      tone: 'warning',
      path: '/borrows?filter=late',
    },
    {
      name: 'newRequests',
      count: requests?.newCount,
      icon: MessageSquare,
      tone: 'neutral',
      path: '/requests?filter=new',
    },
    {
      name: 'orders',
      count: queues?.orders.newCount,
      icon: ClipboardList,
      tone: 'neutral',
      path: '/orders',
    },
    {
      name: 'borrows',
      count: queues?.sharing.requestedCount,
      icon: Package,
      tone: 'neutral',
      path: '/borrows?filter=requested',
    },
    {
      name: 'reports',
      count: queues?.openReportCount,
      icon: Flag,
      tone: 'neutral',
      path: '/reports',
    },
  ] as const;
  return allQueues.filter((queue) => !!queue.count);
}

export function ManagerQueues({ home }: { home: HomeResponse }) {
  const { t } = useTranslation();
  const queues = listWaitingQueues(home);
  return (
    <RowGroup label={t('home.queues.title')}>
      {queues.map(({ name, count = 0, icon, tone, path }) => (
        <Row
          key={name}
          icon={icon}
          tone={tone}
          title={t(`home.queues.${name}`)}
          value={count < MAX_COUNT ? String(count) : `${MAX_COUNT}+`}
          onPress={() => router.navigate(path)}
        />
      ))}
      {queues.length === 0 && (
        <Row
          icon={CircleCheck}
          tone="success"
          title={t('home.queues.emptyTitle')}
          meta={t('home.queues.emptyMessage')}
        />
      )}
    </RowGroup>
  );
}
