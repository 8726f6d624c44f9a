import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { useRatingCommentForm } from '@/hooks/serviceRequests/useRequestChanges';
import type { RequestResponse } from '@/http/generated/api.schemas';

interface RatingCommentSheetProps {
  request: RequestResponse;
  onClose: () => void;
}

export function RatingCommentSheet({ request, onClose }: RatingCommentSheetProps) {
  const { t } = useTranslation();
  const form = useRatingCommentForm(request, onClose);
  return (
    <FormSheet
      form={form}
      title={t('serviceRequests.rating.question')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        multiline
        control={form.control}
        name="comment"
        label={t('serviceRequests.rating.comment')}
      />
    </FormSheet>
  );
}
