import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useHouseForm } from '@/hooks/households/useHouses';
import type { HouseDetailResponse } from '@/http/generated/api.schemas';

export function HouseFormScreen({ house }: { house?: HouseDetailResponse }) {
  const { t } = useTranslation();
  const form = useHouseForm(house);
  return (
    <FormScreen
      form={form}
      title={t(house ? 'households.houseForm.editTitle' : 'households.houseForm.newTitle')}
      submitLabel={t(house ? 'common.save' : 'common.add')}
    >
      <TextField
        control={form.control}
        name="number"
        label={t('households.house.number')}
        hint={t('households.houseForm.numberHint')}
        autoCorrect={false}
        autoFocus={!house}
      />
      <TextField
        control={form.control}
        name="accountNumber"
        label={t('households.house.accountNumber')}
        hint={t('households.houseForm.accountNumberHint')}
        autoCorrect={false}
        autoCapitalize="none"
      />
      <TextField
        control={form.control}
        name="alarmHubId"
        label={t('households.house.alarmHubId')}
        hint={t('households.houseForm.alarmHubIdHint')}
        autoCorrect={false}
        autoCapitalize="none"
      />
    </FormScreen>
  );
}
