import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HouseField } from '@/components/households/HouseField';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { SwitchField } from '@/components/ui/fields/SwitchField';
import { TextField } from '@/components/ui/fields/TextField';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useNewMeterForm } from '@/hooks/meters/useMeters';
import { useResetHiddenField } from '@/hooks/useResetHiddenField';
import { useIsOffice } from '@/hooks/useSession';
import { MeterUtility } from '@/http/generated/api.schemas';
import { createMeterBodyNameMaxOne } from '@/http/generated/validation';

export function NewMeterScreen() {
  const { t } = useTranslation();
  const isOffice = useIsOffice();
  const form = useNewMeterForm(useLocalSearchParams<{ houseId?: string }>().houseId);
  const { control } = form;
  const [utility, hasNightZone] = useWatch({ control, name: ['utility', 'hasNightZone'] });
  const hasTwoZones = utility === 'power' && hasNightZone;
  useResetHiddenField(form, 'initialNightValue', hasTwoZones);
  const unit = t(`meters.units.${utility}`);

  return (
    <FormScreen form={form} title={t('meters.meter.create')} submitLabel={t('common.save')}>
      {isOffice && <HouseField control={control} name="houseId" label={t('meters.meter.house')} />}
      <ChoiceField
        control={control}
        name="utility"
        label={t('meters.meter.utility')}
        options={Object.values(MeterUtility).map((value) => ({
          value,
          label: t(`meters.utilities.${value}`),
        }))}
      />
      {utility === 'power' && (
        <RowGroup>
          <SwitchField
            control={control}
            name="hasNightZone"
            label={t('meters.meter.hasNightZone')}
          />
        </RowGroup>
      )}
      <TextField
        control={control}
        name="initialValue"
        label={t(hasTwoZones ? 'meters.meter.initialDayValue' : 'meters.meter.initialValue')}
        hint={t('meters.meter.initialValueHint')}
        inputMode="decimal"
        placeholder={unit}
      />
      {hasTwoZones && (
        <TextField
          control={control}
          name="initialNightValue"
          label={t('meters.meter.initialNightValue')}
          inputMode="decimal"
          placeholder={unit}
        />
      )}
      <TextField
        control={control}
        name="serialNumber"
        label={t('meters.meter.serialNumber')}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="name"
        label={t('meters.meter.name')}
        placeholder={t('meters.meter.namePlaceholder')}
        lengthLimit={createMeterBodyNameMaxOne}
      />
    </FormScreen>
  );
}
