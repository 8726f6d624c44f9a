import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Vote from 'lucide-react-native/icons/vote';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { SegmentedControl } from '@/components/ui/actions/SegmentedControl';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { usePolls } from '@/hooks/polls/usePolls';
import { useNow } from '@/hooks/useNow';
import { useIsManager } from '@/hooks/useSession';
import type { PollStatus } from '@/http/generated/api.schemas';

import { PollCard } from './PollCard';
import { PollSkeleton } from './PollSkeleton';

const CREATE_ACTION = {
  icon: Plus,
  requiresNetwork: true,
  onPress: () => router.push('/polls/new'),
};

export function PollsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const isManager = useIsManager();
  const [status, setStatus] = useState<PollStatus>('open');
  const polls = usePolls(status);
  const statuses: PollStatus[] = isManager ? ['open', 'closed', 'draft'] : ['open', 'closed'];

  return (
    <StackScreen
      title={t('polls.listTitle')}
      action={isManager && <IconButton {...CREATE_ACTION} label={t('polls.create')} />}
    >
      <PagedList
        query={polls}
        layout="cards"
        renderItem={(poll) => <PollCard poll={poll} now={now} />}
        skeleton={<PollSkeleton />}
        header={
          <SegmentedControl
            value={status}
            onChange={setStatus}
            options={statuses.map((value) => ({ value, label: t(`polls.filters.${value}`) }))}
          />
        }
        empty={
          <EmptyState
            icon={Vote}
            title={t(`polls.empty.${status}.title`)}
            message={t(`polls.empty.${status}.message`)}
            action={isManager && { ...CREATE_ACTION, label: t('polls.empty.action') }}
          />
        }
      />
    </StackScreen>
  );
}
