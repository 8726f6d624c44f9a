import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Link from 'lucide-react-native/icons/link';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/states/Notice';
import { isRequestOpen } from '@/domain/serviceRequests/deadline';
import { useIsStaff } from '@/hooks/serviceRequests/useIsStaff';
import { useIsManager } from '@/hooks/useSession';
import type { RequestDetailResponse } from '@/http/generated/api.schemas';

/** What the reader should know before writing, shown after the last message. */
export function RequestNotices({ request }: { request: RequestDetailResponse }) {
  const { t } = useTranslation();
  const isStaff = useIsStaff();
  const isManager = useIsManager();
  const { parentId, dueReason } = request;
  const isOpen = isRequestOpen(request);
  const absence = request.hasHouseholdLeft ? 'householdLeft' : 'noRecipients';
  return (
    <>
      {isOpen && !!dueReason && (
        <Notice
          icon={CalendarClock}
          title={t('serviceRequests.deadline.moved')}
          message={dueReason}
        />
      )}
      {isOpen && !!parentId && (
        <Notice
          icon={Link}
          tone="info"
          message={t(`serviceRequests.links.${isManager ? 'managerNotice' : 'reporterNotice'}`)}
          onPress={isManager ? () => router.push(`/requests/${parentId}`) : undefined}
        />
      )}
      {isStaff && !request.hasRecipients && request.status !== 'closed' && (
        <Notice
          icon={UserRoundX}
          tone="warning"
          title={t(`serviceRequests.${absence}.title`)}
          message={t(`serviceRequests.${absence}.message`)}
        />
      )}
    </>
  );
}
