import { useTranslation } from 'react-i18next';

import { MoneyField } from '@/components/ui/fields/MoneyField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { useProposalForm } from '@/hooks/serviceOrders/useOrders';
import type { ServiceOrderResponse } from '@/http/generated/api.schemas';

interface ProposalSheetProps {
  order: ServiceOrderResponse;
  onClose: () => void;
}

export function ProposalSheet({ order, onClose }: ProposalSheetProps) {
  const { t } = useTranslation();
  const form = useProposalForm(order, onClose);
  return (
    <FormSheet
      form={form}
      title={t('serviceOrders.proposal.action')}
      submitLabel={t('common.send')}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="total"
        label={t('serviceOrders.proposal.field')}
        hint={t('serviceOrders.proposal.hint')}
      />
    </FormSheet>
  );
}
