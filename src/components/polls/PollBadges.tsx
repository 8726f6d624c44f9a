import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/content/Badge';
import { useCalendar } from '@/hooks/useCalendar';
import type { PollResponse, PollStatus } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { formatTimeLeft } from './formatPoll';

const STATUS_TONES = { draft: 'warning', open: 'success', closed: 'neutral' } as const;

export function PollBadges({ poll, status }: { poll: PollResponse; status: PollStatus }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Badge
        tone={STATUS_TONES[status]}
        label={joinMeta(
          t(`polls.statuses.${status}`),
          status === 'open' && formatTimeLeft(t, calendar, poll),
          status === 'closed' && calendar.formatDate(poll.closesAt),
        )}
      />
      <Badge label={t(poll.perHouse ? 'polls.perHouse' : 'polls.perPerson')} />
    </View>
  );
}
