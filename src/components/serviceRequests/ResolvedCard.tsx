import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { Card } from '@/components/ui/content/Card';
import { Text } from '@/components/ui/content/Text';
import { useUpdateRequestStatus } from '@/hooks/serviceRequests/useRequestChanges';
import { useCalendar } from '@/hooks/useCalendar';

/** Shown after the last message while the household can reopen the resolved request. */
export function ResolvedCard({ requestId, closesAt }: { requestId: string; closesAt: string }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const updateStatus = useUpdateRequestStatus(requestId);
  return (
    <Card className="gap-1">
      <Text variant="label">{t('serviceRequests.resolved.title')}</Text>
      <Text variant="meta" color="muted">
        {t('serviceRequests.resolved.message', {
          date: calendar.formatDate(closesAt),
          time: calendar.formatTime(closesAt),
        })}
      </Text>
      <Button
        isCompact
        requiresNetwork
        variant="secondary"
        icon={RotateCcw}
        label={t('serviceRequests.actions.reopen')}
        isLoading={updateStatus.isPending}
        onPress={() => updateStatus.mutate('in_progress')}
        className="mt-2"
      />
    </Card>
  );
}
