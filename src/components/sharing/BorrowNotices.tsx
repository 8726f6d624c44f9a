import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/states/Notice';
import { useIsManager } from '@/hooks/useSession';
import type { BorrowResponse } from '@/http/generated/api.schemas';

export function BorrowNotices({ borrow }: { borrow: BorrowResponse }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  return (
    <>
      {borrow.status === 'requested' && !borrow.hasConflict && !isManager && (
        <Notice icon={Hourglass} tone="info" message={t('sharing.borrow.pendingNotice')} />
      )}
      {borrow.hasConflict && (
        <Notice icon={CalendarX} tone="warning" message={t('sharing.borrow.conflictNotice')} />
      )}
      {borrow.awaitsReturn && (
        <Notice icon={ClockAlert} tone="warning" message={t('sharing.borrow.awaitsReturnNotice')} />
      )}
      {borrow.isLate && !borrow.awaitsReturn && (
        <Notice icon={ClockAlert} tone="danger" message={t('sharing.borrow.lateNotice')} />
      )}
      {!!borrow.reason && (
        <Notice icon={MessageSquare} title={t('common.management')} message={borrow.reason} />
      )}
    </>
  );
}
