import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import type { BillResponse } from '@/http/generated/api.schemas';

import { ManualPaymentSheet } from './ManualPaymentSheet';

/** `bills` are open bills of one house. */
export function ManualPaymentButton({ bills }: { bills: BillResponse[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('bills.manualPayment.title')}
        icon={Banknote}
        onPress={() => setIsOpen(true)}
        requiresNetwork
      />
      {isOpen && <ManualPaymentSheet bills={bills} onClose={() => setIsOpen(false)} />}
    </>
  );
}
