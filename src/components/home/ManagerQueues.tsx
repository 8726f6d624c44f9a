import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Package from 'lucide-react-native/icons/package';
import PackageX from 'lucide-react-native/icons/package-x';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { Icon } from '@/components/ui/content/Icon';
import { SectionLabel } from '@/components/ui/content/SectionLabel';
import { Text } from '@/components/ui/content/Text';
import { Notice } from '@/components/ui/states/Notice';
import { TONE_COLORS } from '@/constants/theme';
import type { DispatchSummary, HomeResponse } from '@/http/generated/api.schemas';

/** The queues that are not empty, most urgent first. */
function listWaitingQueues({ requests, queues }: HomeResponse, dispatch?: DispatchSummary) {
  const allQueues = [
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
      name: 'bankCredits',
      count: queues?.unmatchedCreditCount,
      icon: Landmark,
      tone: 'warning',
      path: '/bank-statements',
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
      name: 'unassignedRequests',
      count: dispatch?.unassignedCount,
      icon: UserRoundX,
      tone: 'neutral',
      path: '/requests?filter=unassigned',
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

interface ManagerQueuesProps {
  home: HomeResponse;
  dispatch?: DispatchSummary;
  hidesEmptyState: boolean;
}

export function ManagerQueues({ home, dispatch, hidesEmptyState }: ManagerQueuesProps) {
  const { t } = useTranslation();
  const queues = listWaitingQueues(home, dispatch);
  if (queues.length === 0) {
    return hidesEmptyState ? null : (
      <Notice
        icon={CircleCheck}
        tone="success"
        title={t('home.queues.emptyTitle')}
        message={t('home.queues.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionLabel label={t('home.queues.title')} />
      <View className="flex-row flex-wrap gap-2">
        {queues.map(({ name, count, icon, tone, path }) => (
          <Card key={name} onPress={() => router.navigate(path)} className="grow basis-2/5 p-3.5">
            <View className="flex-row items-center justify-between">
              <Text variant="heading" color={TONE_COLORS[tone].text}>
                {count}
              </Text>
              <Icon icon={icon} size={18} color={tone === 'neutral' ? 'muted' : tone} />
            </View>
            <Text variant="meta" color="muted">
              {t(`home.queues.${name}`)}
            </Text>
          </Card>
        ))}
      </View>
    </>
  );
}
