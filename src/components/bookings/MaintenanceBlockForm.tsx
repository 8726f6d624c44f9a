import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { IntervalFields } from '@/components/ui/fields/IntervalFields';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { Notice } from '@/components/ui/states/Notice';
import { useMaintenanceBlockForm } from '@/hooks/bookings/useMaintenanceBlockForm';
import { useCalendar } from '@/hooks/useCalendar';
import type { FacilityResponse } from '@/http/generated/api.schemas';
import { createMaintenanceBlockBodyReasonMax } from '@/http/generated/validation';

import { formatBookingUser, formatDuration, formatSlot } from './formatBooking';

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
  const calendar = useCalendar();
  const { form, followFacility } = useMaintenanceBlockForm(
    initialFacility,
    initialDay,
    (booking) => `${formatSlot(calendar, booking)}\n${formatBookingUser(t, booking)}`,
  );
  const [facilityId, start, end] = useWatch({
    control: form.control,
    name: ['facilityId', 'start', 'end'],
  });
  const minuteCount = Math.round((Date.parse(end) - Date.parse(start)) / 60_000);

  const previousFacilityRef = useRef(initialFacility);
  const handleFacilityChange = useEffectEvent(() => {
    const facility = facilities.find(({ id }) => id === facilityId) ?? initialFacility;
    followFacility(previousFacilityRef.current, facility);
    previousFacilityRef.current = facility;
  });
  useEffect(() => handleFacilityChange(), [facilityId]);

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
        minDay={calendar.getDay()}
      />
      {minuteCount > 0 && (
        <Notice
          icon={Clock}
          message={t('bookings.block.duration', { duration: formatDuration(t, minuteCount) })}
        />
      )}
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
