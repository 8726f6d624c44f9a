import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/ui/content/DetailRow';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCalendar } from '@/hooks/useCalendar';
import type { RequestDetailResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { STATUS_APPEARANCE } from './appearance';

interface RequestHistorySheetProps {
  request: RequestDetailResponse;
  onClose: () => void;
}

export function RequestHistorySheet({ request, onClose }: RequestHistorySheetProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  return (
    <Sheet title={request.title} onClose={onClose}>
      <RowGroup>
        <DetailRow
          label={t('serviceRequests.category')}
          value={t(`serviceRequests.categories.${request.category}`)}
        />
        <DetailRow
          label={t('serviceRequests.author')}
          value={joinMeta(request.userName, t('common.house', { number: request.houseNumber }))}
        />
        <DetailRow
          label={t('serviceRequests.assignee')}
          value={request.assigneeName ?? t('serviceRequests.unassigned')}
        />
      </RowGroup>
      <RowGroup label={t('serviceRequests.history')}>
        {request.timeline.map(({ status, createdAt }) => (
          <Row
            key={status + createdAt}
            {...STATUS_APPEARANCE[status]}
            title={t(`serviceRequests.timeline.${status}`)}
            meta={calendar.formatDateTime(createdAt)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
