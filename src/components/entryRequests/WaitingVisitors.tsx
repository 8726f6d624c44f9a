import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/states/Notice';
import { useWaitingVisitors } from '@/hooks/entryRequests/useEntryRequests';
import { joinMeta } from '@/utils/text';

/** Keeps a visitor within reach after "Answer later". It shows nothing to staff. */
export function WaitingVisitors() {
  const { t } = useTranslation();
  return useWaitingVisitors().map((request) => (
    <Notice
      key={request.id}
      icon={BellRing}
      tone="warning"
      title={t('entryRequests.waitingVisitor')}
      message={joinMeta(request.guestName, request.plate)}
      onPress={() => router.push(`/entry-requests/${request.id}`)}
    />
  ));
}
