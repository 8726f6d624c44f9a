import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { createReport, listReports, updateReportStatus } from '@/http/generated/api';
import type {
  ReportCreate,
  ReportReason,
  ReportStatus,
  ReportStatusUpdateStatus,
} from '@/http/generated/api.schemas';
import { createReportBody } from '@/http/generated/validation';
import { showToast } from '@/stores/useToastStore';

const REPORT_SCHEMA = createReportBody.pick({ reason: true, details: true });

export type ReportTarget = Pick<ReportCreate, 'postId' | 'commentId'>;

export function useReports(status: ReportStatus) {
  return usePagedQuery({
    queryKey: ['moderation', 'list', { status }],
    fetchPage: (page) => listReports({ ...page, status }),
  });
}

export function useReportForm(target: ReportTarget, onSuccess: () => void) {
  const { t } = useTranslation();
  return useApiForm({
    schema: REPORT_SCHEMA,
    defaultValues: { reason: 'spam' as ReportReason, details: '' },
    submit: (values) => createReport({ ...target, ...values }),
    successMessage: t('moderation.report.sent'),
    onSuccess,
  });
}

export function useResolveReport(reportId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (status: ReportStatusUpdateStatus) => updateReportStatus(reportId, { status }),
    invalidates: ['moderation', 'posts', 'comments', 'home'],
    onSuccess: (_report, status) => showToast(t(`moderation.queue.done.${status}`)),
  });
}
