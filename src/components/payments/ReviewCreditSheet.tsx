import { useTranslation } from 'react-i18next';

import { HouseField } from '@/components/households/HouseField';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { useReviewCreditForm } from '@/hooks/payments/usePaymentReviews';
import type { PaymentReviewResponse } from '@/http/generated/api.schemas';

interface ReviewCreditSheetProps {
  review: PaymentReviewResponse;
  onClose: () => void;
}

export function ReviewCreditSheet({ review, onClose }: ReviewCreditSheetProps) {
  const { t } = useTranslation();
  const form = useReviewCreditForm(review, onClose);
  return (
    <FormSheet
      title={t('payments.reviews.credit')}
      form={form}
      submitLabel={t('payments.reviews.submitCredit')}
      onClose={onClose}
    >
      <HouseField control={form.control} name="houseId" label={t('bills.fields.house')} />
      <MoneyField
        control={form.control}
        name="amount"
        label={t('bills.fields.amount')}
        hint={t('payments.reviews.amountHint')}
      />
    </FormSheet>
  );
}
