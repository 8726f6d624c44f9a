import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { PickerField } from '@/components/ui/fields/PickerField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useFacilityForm } from '@/hooks/bookings/useFacilities';
import type { FacilityResponse } from '@/http/generated/api.schemas';
import { createFacilityBodyNameMax } from '@/http/generated/validation';
import { listTimes } from '@/utils/dates';

import { FacilityAvailability } from './FacilityAvailability';
import { formatDuration } from './formatBooking';

const TIME_OPTIONS = listTimes(15).map((time) => ({ value: time, label: time }));
const SLOT_MINUTES = [15, 30, 45, 60, 90, 120, 180, 240, 360, 720, 1440];

export function FacilityFormScreen({ facility }: { facility?: FacilityResponse }) {
  const { t } = useTranslation();
  const form = useFacilityForm(facility);
  return (
    <FormScreen
      form={form}
      title={t(facility ? 'bookings.facilities.edit' : 'bookings.facilities.create')}
      submitLabel={t('common.save')}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('bookings.facilities.name')}
        placeholder={t('bookings.facilities.namePlaceholder')}
        lengthLimit={createFacilityBodyNameMax}
      />
      <View className="flex-row gap-2">
        {(['openFrom', 'openTo'] as const).map((name) => (
          <View key={name} className="flex-1">
            <PickerField
              control={form.control}
              name={name}
              label={t(`bookings.facilities.${name}`)}
              options={TIME_OPTIONS}
            />
          </View>
        ))}
      </View>
      <ChoiceField
        control={form.control}
        name="slotMinutes"
        label={t('bookings.facilities.slotLength')}
        hint={facility && t('bookings.facilities.editHint')}
        options={SLOT_MINUTES.map((value) => ({ value, label: formatDuration(t, value) }))}
      />
      {facility && <FacilityAvailability facility={facility} />}
    </FormScreen>
  );
}
