import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import type { ManualPaymentDraft } from '@/hooks/payments/usePayments';

import { ManualPaymentSheet } from './ManualPaymentSheet';

export function ManualPaymentButton(draft: ManualPaymentDraft) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('payments.manualPayment.title')}
        icon={Banknote}
        onPress={() => setIsOpen(true)}
        requiresNetwork
      />
      {isOpen && <ManualPaymentSheet draft={draft} onClose={() => setIsOpen(false)} />}
    </>
  );
}
