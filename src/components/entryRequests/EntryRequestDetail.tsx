import { useTranslation } from 'react-i18next';

import { GuestHeading } from '@/components/passes/GuestHeading';
import { Button } from '@/components/ui/actions/Button';
import { Card } from '@/components/ui/content/Card';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { useCancelEntryRequest, useWaitingTime } from '@/hooks/entryRequests/useEntryRequests';
import { useCalendar } from '@/hooks/useCalendar';
import { useUser } from '@/hooks/useSession';
import type { EntryRequestResponse } from '@/http/generated/api.schemas';
import { goBack } from '@/services/navigation';
import { showConfirmation } from '@/stores/useDialogStore';
import { joinMeta } from '@/utils/text';

import { DecisionButtons } from './DecisionButtons';
import { HouseholdContacts } from './HouseholdContacts';
import { StatusPanel } from './StatusPanel';

interface EntryRequestDetailProps {
  request: EntryRequestResponse;
  onRefresh: () => Promise<unknown>;
}

export function EntryRequestDetail({ request, onRefresh }: EntryRequestDetailProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isGuard = useUser().role === 'guard';
  const cancellation = useCancelEntryRequest(request.id);
  const { elapsedTime, isCallOffered } = useWaitingTime(request);
  const isPending = request.status === 'pending';

  function confirmCancellation(): void {
    showConfirmation({
      title: t('entryRequests.cancel.title'),
      message: t('entryRequests.cancel.message'),
      confirmLabel: t('entryRequests.cancel.confirm'),
      cancelLabel: t('entryRequests.cancel.keep'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => cancellation.mutate(),
    });
  }

  const pendingFooter = isGuard ? (
    <Button
      label={t('entryRequests.cancel.action')}
      variant="secondary"
      isLoading={cancellation.isPending}
      requiresNetwork
      onPress={confirmCancellation}
    />
  ) : (
    <DecisionButtons requestId={request.id} />
  );

  return (
    <StackScreen
      title={t('entryRequests.title')}
      footer={isPending ? pendingFooter : <Button label={t('common.done')} onPress={goBack} />}
    >
      <ScrollContent onRefresh={onRefresh}>
        <StatusPanel request={request} elapsedTime={elapsedTime} />
        {isGuard && isPending && isCallOffered && <HouseholdContacts contacts={request.contacts} />}
        <Card>
          <GuestHeading
            guest={request}
            meta={joinMeta(
              t('common.house', { number: request.houseNumber }),
              calendar.formatDateTime(request.createdAt),
            )}
          />
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}
