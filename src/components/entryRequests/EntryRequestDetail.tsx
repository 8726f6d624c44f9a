import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { GuestHeading } from '@/components/passes/GuestHeading';
import { Button } from '@/components/ui/actions/Button';
import { Card } from '@/components/ui/content/Card';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import {
  expireRequest,
  useCancelEntryRequest,
  useWaitingTime,
} from '@/hooks/entryRequests/useEntryRequests';
import { useCalendar } from '@/hooks/useCalendar';
import { useServerNow } from '@/hooks/useServerNow';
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

export function EntryRequestDetail({
  request: fetchedRequest,
  onRefresh,
}: EntryRequestDetailProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isGuard = useUser().role === 'guard';
  const request = expireRequest(fetchedRequest, useServerNow(1000));
  const cancellation = useCancelEntryRequest(request.id);
  const { elapsedTime, isCallOffered } = useWaitingTime(request);
  const isPending = request.status === 'pending';
  const isUnanswered = isPending ? isCallOffered : request.status === 'expired' && !request.entryId;

  function openManualEntry(): void {
    const { id: entryRequestId, houseId, guestName, plate } = request;
    router.push({
      pathname: '/pass-entries/new',
      params: { entryRequestId, houseId, guestName, plate: plate ?? '' },
    });
  }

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
      footer={
        isPending ? (
          pendingFooter
        ) : (
          <Button
            label={t('common.done')}
            variant={isGuard && isUnanswered ? 'secondary' : 'primary'}
            onPress={goBack}
          />
        )
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <StatusPanel request={request} elapsedTime={elapsedTime} />
        {isGuard && isUnanswered && (
          <>
            {(isPending || request.contacts.length > 0) && (
              <HouseholdContacts contacts={request.contacts} />
            )}
            <Button label={t('gate.entry.title')} icon={NotebookPen} onPress={openManualEntry} />
          </>
        )}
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
