import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { IntervalFields } from '@/components/ui/fields/IntervalFields';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useMaintenanceBlockForm } from '@/hooks/bookings/useMaintenanceBlockForm';
import { useCalendar } from '@/hooks/useCalendar';
import type { FacilityResponse } from '@/http/generated/api.schemas';
import { createMaintenanceBlockBodyReasonMax } from '@/http/generated/validation';

interface MaintenanceBlockFormProps {
  facilities: FacilityResponse[];
  initialFacility: FacilityResponse;
  initialDay: string;
}

export function MaintenanceBlockForm({
  facilities,
  initialFacility,
  initialDay,
}: MaintenanceBlockFormProps) {
  const { t } = useTranslation();
  const today = useCalendar().getDay();
  const form = useMaintenanceBlockForm(initialFacility, initialDay);
  return (
    <FormScreen
      form={form}
      title={t('bookings.block.title')}
      submitLabel={t('bookings.block.create')}
    >
      <ChoiceField
        control={form.control}
        name="facilityId"
        label={t('bookings.block.facility')}
        options={facilities.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <IntervalFields
        control={form.control}
        start={{ name: 'start', label: t('bookings.block.start') }}
        end={{ name: 'end', label: t('bookings.block.end') }}
        minDay={today}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('bookings.block.reason')}
        placeholder={t('bookings.block.reasonPlaceholder')}
        lengthLimit={createMaintenanceBlockBodyReasonMax}
      />
    </FormScreen>
  );
}
