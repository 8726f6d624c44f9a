import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/ui/content/DetailRow';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCalendar } from '@/hooks/useCalendar';
import type { RequestDetailResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { STATUS_APPEARANCE } from './appearance';
import { describeLocation } from './location';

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
          value={joinMeta(request.callerName ?? request.userName, request.contactPhone)}
        />
        <DetailRow label={t('serviceRequests.location')} value={describeLocation(t, request)} />
        <DetailRow
          label={t('serviceRequests.deadline.label')}
          value={calendar.formatDateTime(request.dueAt)}
        />
        <DetailRow
          label={t('serviceRequests.assignee')}
          value={request.assigneeName ?? t('serviceRequests.unassigned')}
        />
      </RowGroup>
      <RowGroup label={t('serviceRequests.links.title')}>
        {request.linkedRequests.map((linkedRequest) => (
          <Row
            key={linkedRequest.id}
            icon={Link}
            title={linkedRequest.title}
            titleLines={2}
            meta={joinMeta(
              t('serviceRequests.number', { number: linkedRequest.number }),
              describeLocation(t, linkedRequest),
            )}
            onPress={() => {
              onClose();
              router.push(`/requests/${linkedRequest.id}`);
            }}
          />
        ))}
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
