import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/actions/Button';
import { useOpenBankApp } from '@/hooks/bankAccounts/useBankAccount';
interface BankAppButtonProps extends Pick<ButtonProps, 'variant' | 'isDisabled'> {
  amount?: number;
}

export function BankAppButton({ amount, ...buttonProps }: BankAppButtonProps) {
  const { t } = useTranslation();
  const { mutate, isPending } = useOpenBankApp();
  return (
    <Button
      {...buttonProps}
      label={t('bank.transfer.open')}
      icon={Landmark}
      onPress={() => mutate(amount)}
      isLoading={isPending}
      requiresNetwork
    />
  );
}
