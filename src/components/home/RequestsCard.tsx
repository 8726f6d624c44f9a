import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';

import { StatCard } from '@/components/ui/content/StatCard';
import type { RequestSummary } from '@/http/generated/api.schemas';

export function RequestsCard({ requests }: { requests: RequestSummary }) {
  const { t } = useTranslation();
  const { openCount, unreadReplyCount } = requests;
  return (
    <StatCard
      icon={MessageSquare}
      label={t('home.requests.label')}
      value={
        openCount > 0 ? t('home.requests.open', { count: openCount }) : t('home.requests.none')
      }
      note={
        unreadReplyCount > 0
          ? t('home.requests.replies', { count: unreadReplyCount })
          : t('home.requests.noReplies')
      }
      noteColor={unreadReplyCount > 0 ? 'accent' : 'muted'}
      onPress={() => router.push('/requests')}
    />
  );
}
