import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getBankAccount, getTransferDetails, setBankAccount } from '@/http/generated/api';
import type { BankAccountResponse } from '@/http/generated/api.schemas';
import { setBankAccountBody } from '@/http/generated/validation';
import { goBack } from '@/services/navigation';
import { showToast } from '@/stores/useToastStore';

/** Not cached, because the form reads its default values only on mount. */
export function useBankAccount() {
  return useScreenQuery({
    queryKey: ['bills', 'bankAccount'],
    queryFn: () => getBankAccount(),
    gcTime: 0,
  });
}

export function useBankAccountForm({ recipientName, iban, taxCode }: BankAccountResponse) {
  const { t } = useTranslation();
  return useApiForm({
    schema: setBankAccountBody,
    defaultValues: { recipientName: recipientName ?? '', iban: iban ?? '', taxCode: taxCode ?? '' },
    submit: (values) => setBankAccount(values),
    invalidates: ['bills', 'home', 'audit'],
    successMessage: t('common.saved'),
    onSuccess: goBack,
  });
}

/** Without `amount`, the details are for the house's balance. */
export function useTransferDetails(amount?: number) {
  return useScreenQuery({
    queryKey: ['bills', 'transfer', amount],
    queryFn: () => getTransferDetails({ amount }),
  });
}

/** Fetches the link anew, so that it never has an account that the town has replaced. */
export function useOpenBankApp() {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (amount: number | undefined) => getTransferDetails({ amount }),
    invalidates: [],
    onSuccess: ({ paymentLink }) => {
      Linking.openURL(paymentLink).catch(() => showToast(t('bank.transfer.cannotOpen'), 'error'));
    },
  });
}
