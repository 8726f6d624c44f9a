import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { type ReportTarget, useReportForm } from '@/hooks/moderation/useReports';
import { ReportReason } from '@/http/generated/api.schemas';
import { createReportBodyDetailsMax } from '@/http/generated/validation';

interface ReportSheetProps {
  target: ReportTarget;
  isByManager: boolean;
  onClose: () => void;
}

export function ReportSheet({ target, isByManager, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const form = useReportForm(target, onClose);
  return (
    <FormSheet
      title={t(target.commentId ? 'moderation.report.comment' : 'moderation.report.post')}
      form={form}
      submitLabel={t('moderation.report.submit')}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('moderation.report.reason')}
        options={Object.values(ReportReason).map((value) => ({
          value,
          label: t(`moderation.reasons.${value}`),
        }))}
      />
      <TextField
        multiline
        control={form.control}
        name="details"
        label={t('moderation.report.details')}
        hint={t(isByManager ? 'moderation.report.managerHint' : 'moderation.report.hint')}
        lengthLimit={createReportBodyDetailsMax}
        className="min-h-24"
      />
    </FormSheet>
  );
}
