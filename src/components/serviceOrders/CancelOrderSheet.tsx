import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { useCancelOrderForm } from '@/hooks/serviceOrders/useOrders';
import { setServiceOrderStatusBodyReasonMaxOne } from '@/http/generated/validation';

export function CancelOrderSheet({ orderId, onClose }: { orderId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useCancelOrderForm(orderId, onClose);
  return (
    <FormSheet
      isDestructive
      form={form}
      title={t('serviceOrders.cancel.title')}
      submitLabel={t('serviceOrders.cancel.confirm')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('serviceOrders.cancel.reason')}
        hint={t('serviceOrders.cancel.reasonHint')}
        lengthLimit={setServiceOrderStatusBodyReasonMaxOne}
      />
    </FormSheet>
  );
}
