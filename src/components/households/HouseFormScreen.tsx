import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui/content/SectionLabel';
import { IntegerField } from '@/components/ui/fields/IntegerField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useHouseForm } from '@/hooks/households/useHouses';
import { useIsManager } from '@/hooks/useSession';
import type { HouseDetailResponse } from '@/http/generated/api.schemas';

export function HouseFormScreen({ house }: { house?: HouseDetailResponse }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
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
        name="street"
        label={t('households.house.street')}
        hint={t('households.houseForm.streetHint')}
        autoCapitalize="words"
      />
      <SectionLabel label={t('households.houseForm.billing')} />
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
        name="plotArea"
        label={t('households.houseForm.plotArea')}
        hint={t('households.houseForm.plotAreaHint')}
        inputMode="decimal"
      />
      <TextField
        control={form.control}
        name="floorArea"
        label={t('households.houseForm.floorArea')}
        inputMode="decimal"
      />
      <IntegerField
        control={form.control}
        name="residentCount"
        label={t('households.house.residentCount')}
      />
      <SectionLabel label={t('households.house.contact')} />
      <TextField
        control={form.control}
        name="contactName"
        label={t('households.house.contactName')}
        hint={t('households.houseForm.contactHint')}
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="contactPhone"
        label={t('households.house.contactPhone')}
        placeholder="+380"
        inputMode="tel"
      />
      {isManager && (
        <>
          <SectionLabel label={t('households.houseForm.alarm')} />
          <TextField
            control={form.control}
            name="alarmHubId"
            label={t('households.house.alarmHubId')}
            hint={t('households.houseForm.alarmHubIdHint')}
            autoCorrect={false}
            autoCapitalize="none"
          />
        </>
      )}
    </FormScreen>
  );
}
