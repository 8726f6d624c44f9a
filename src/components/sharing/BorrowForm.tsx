import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IntervalFields } from '@/components/ui/fields/IntervalFields';
import { TextField } from '@/components/ui/fields/TextField';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { Notice } from '@/components/ui/states/Notice';
import { listBusyIntervals, MAX_BORROW_HOURS } from '@/domain/sharing/intervals';
import { useBorrowForm } from '@/hooks/sharing/useBorrows';
import { useBusyIntervals } from '@/hooks/sharing/useSharedItems';
import { useCalendar } from '@/hooks/useCalendar';
import { useNow } from '@/hooks/useNow';
import type { SharedItemResponse } from '@/http/generated/api.schemas';
import { createBorrowBodyCommentMax } from '@/http/generated/validation';

import { formatBusyInterval } from './formatBusyInterval';
import { ItemPhoto } from './ItemPhoto';

export function BorrowForm({ item, day }: { item: SharedItemResponse; day?: string }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const form = useBorrowForm(item.id, day);
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });
  const now = useNow();
  const conflicts = listBusyIntervals(
    calendar,
    useBusyIntervals(item.id).data ?? [],
    { start, end },
    now,
  );

  return (
    <FormScreen form={form} title={t('sharing.form.open')} submitLabel={t('sharing.form.submit')}>
      <RowGroup>
        <Row
          leading={<ItemPhoto photo={item.photo} kind={item.kind} />}
          title={item.name}
          meta={item.rules}
          metaLines={3}
        />
      </RowGroup>
      <IntervalFields
        control={form.control}
        start={{ name: 'start', label: t('sharing.form.start') }}
        end={{ name: 'end', label: t('sharing.form.end') }}
        minDay={calendar.getDay()}
      />
      <Notice icon={Clock} message={t('sharing.form.limit', { hours: MAX_BORROW_HOURS })} />
      {conflicts.length > 0 && (
        <Notice
          icon={CalendarX}
          tone="warning"
          title={t('sharing.form.taken')}
          message={conflicts.map((busy) => formatBusyInterval(t, calendar, busy, now)).join('\n')}
        />
      )}
      <TextField
        multiline
        control={form.control}
        name="comment"
        label={t('sharing.form.comment')}
        placeholder={t('sharing.form.commentPlaceholder')}
        lengthLimit={createBorrowBodyCommentMax}
      />
    </FormScreen>
  );
}
