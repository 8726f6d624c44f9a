import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { useReviewResolutionForm } from '@/hooks/payments/usePaymentReviews';
import { resolvePaymentReviewBodyNoteMaxOne } from '@/http/generated/validation';

interface ReviewResolutionSheetProps {
  reviewId: string;
  onClose: () => void;
}

export function ReviewResolutionSheet({ reviewId, onClose }: ReviewResolutionSheetProps) {
  const { t } = useTranslation();
  const form = useReviewResolutionForm(reviewId, onClose);
  return (
    <FormSheet
      title={t('payments.reviews.resolveTitle')}
      form={form}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="note"
        label={t('bills.fields.note')}
        hint={t('payments.reviews.noteHint')}
        lengthLimit={resolvePaymentReviewBodyNoteMaxOne}
      />
    </FormSheet>
  );
}
