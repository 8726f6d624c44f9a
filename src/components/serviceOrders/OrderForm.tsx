import Info from 'lucide-react-native/icons/info';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/ui/content/DetailRow';
import { IntegerField } from '@/components/ui/fields/IntegerField';
import { TextField } from '@/components/ui/fields/TextField';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { Notice } from '@/components/ui/states/Notice';
import { useOrderForm } from '@/hooks/serviceOrders/useOrders';
import type { ServiceItemResponse } from '@/http/generated/api.schemas';
import { createServiceOrderBodyCommentMax } from '@/http/generated/validation';
import { formatMoney } from '@/utils/money';

import { ServiceRow } from './ServiceRow';
import { SlotField } from './SlotField';

export function OrderForm({ service }: { service: ServiceItemResponse }) {
  const { t } = useTranslation();
  const form = useOrderForm(service);
  const [price, quantity] = useWatch({
    control: form.control,
    name: ['expectedPrice', 'quantity'],
  });
  return (
    <FormScreen
      form={form}
      title={t('serviceOrders.form.title')}
      submitLabel={t('serviceOrders.form.submit')}
    >
      <RowGroup>
        <ServiceRow service={{ ...service, price }} />
        {price !== null && quantity > 1 && (
          <DetailRow label={t('serviceOrders.total')} value={formatMoney(price * quantity)} />
        )}
      </RowGroup>
      <IntegerField control={form.control} name="quantity" label={t('serviceOrders.quantity')} />
      <SlotField control={form.control} name="slotStart" label={t('serviceOrders.when')} />
      <TextField
        multiline
        control={form.control}
        name="comment"
        label={t('serviceOrders.comment')}
        placeholder={t('serviceOrders.form.commentPlaceholder')}
        lengthLimit={createServiceOrderBodyCommentMax}
      />
      <Notice
        icon={Info}
        message={t(price === null ? 'serviceOrders.form.unpricedNote' : 'serviceOrders.form.note')}
      />
    </FormScreen>
  );
}
