import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { IntervalFields } from '@/components/ui/fields/IntervalFields';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { Notice } from '@/components/ui/states/Notice';
import { useEventForm } from '@/hooks/events/useEvents';
import { useCalendar } from '@/hooks/useCalendar';
import type { EventDetailResponse } from '@/http/generated/api.schemas';
import {
  createEventBodyDescriptionMax,
  createEventBodyPlaceMax,
  createEventBodyTitleMax,
} from '@/http/generated/validation';

import { EVENT_CATEGORIES } from './eventCategories';

export function EventFormScreen({ event }: { event?: EventDetailResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const form = useEventForm(event);
  return (
    <FormScreen
      form={form}
      title={event ? t('events.edit') : t('events.create')}
      submitLabel={event ? t('common.save') : t('events.publish')}
    >
      {!!event?.goingCount && <Notice icon={Bell} message={t('events.form.changeNotice')} />}
      <TextField
        control={form.control}
        name="title"
        label={t('events.form.title')}
        lengthLimit={createEventBodyTitleMax}
      />
      <ChoiceField
        control={form.control}
        name="category"
        label={t('events.form.category')}
        options={EVENT_CATEGORIES.map((value) => ({
          value,
          label: t(`events.categories.${value}`),
        }))}
      />
      <TextField
        control={form.control}
        name="place"
        label={t('events.form.place')}
        lengthLimit={createEventBodyPlaceMax}
      />
      <IntervalFields
        control={form.control}
        start={{ name: 'startsAt', label: t('events.form.start') }}
        end={{ name: 'endsAt', label: t('events.form.end') }}
        minDay={event?.status === 'ongoing' ? undefined : calendar.getDay()}
      />
      <TextField
        multiline
        control={form.control}
        name="description"
        label={t('events.form.description')}
        lengthLimit={createEventBodyDescriptionMax}
      />
    </FormScreen>
  );
}
