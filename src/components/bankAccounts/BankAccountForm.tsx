import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { Notice } from '@/components/ui/states/Notice';
import { useBankAccountForm } from '@/hooks/bankAccounts/useBankAccount';
import type { BankAccountResponse } from '@/http/generated/api.schemas';

export function BankAccountForm({ account }: { account: BankAccountResponse }) {
  const { t } = useTranslation();
  const form = useBankAccountForm(account);
  const { control } = form;
  return (
    <FormScreen form={form} title={t('bank.account.title')} submitLabel={t('common.save')}>
      <Notice icon={Landmark} tone="info" message={t('bank.account.intro')} />
      <TextField
        control={control}
        name="recipientName"
        label={t('bank.fields.recipientName')}
        hint={t('bank.account.nameHint')}
      />
      <TextField
        control={control}
        name="iban"
        label={t('bank.fields.iban')}
        placeholder="UA"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="taxCode"
        label={t('bank.fields.taxCode')}
        hint={t('bank.account.taxCodeHint')}
        inputMode="numeric"
      />
    </FormScreen>
  );
}
