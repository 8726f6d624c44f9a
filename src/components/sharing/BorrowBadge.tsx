import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/content/Badge';
import type { BorrowResponse } from '@/http/generated/api.schemas';

const TONES = {
  requested: 'info',
  approved: 'success',
  rejected: 'danger',
  returned: 'neutral',
  cancelled: 'neutral',
  late: 'danger',
  conflict: 'warning',
} as const;

function getDisplayStatus({ status, isLate, hasConflict }: BorrowResponse): keyof typeof TONES {
  if (isLate) {
    return 'late';
  }
  return hasConflict ? 'conflict' : status;
}

export function BorrowBadge({ borrow }: { borrow: BorrowResponse }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(borrow);
  return <Badge label={t(`sharing.statuses.${status}`)} tone={TONES[status]} />;
}
