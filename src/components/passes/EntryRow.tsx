import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { usePassText } from '@/hooks/passes/usePassText';
import { useCalendar } from '@/hooks/useCalendar';
import { useUser } from '@/hooks/useSession';
import type { PassEntryResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { formatPlate, getEntryAppearance } from './passAppearance';

interface EntryRowProps {
  entry: PassEntryResponse;
  /** Set when a section label already names the day. */
  isDayHidden?: boolean;
}

export function EntryRow({ entry, isDayHidden }: EntryRowProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { getGuestName } = usePassText();
  const { role, houseId } = useUser();
  const { enteredAt, exitedAt, flagReason, houseNumber, reason } = entry;
  const day = calendar.getDay(enteredAt);

  function describeGrounds(): string {
    if (entry.isExitOnly) {
      return t(reason === 'resident' ? 'passes.entries.exit' : 'passes.entries.exitOnly');
    }
    return entry.passType ? t(`passes.types.${entry.passType}`) : t(`passes.reasons.${reason}`);
  }

  function describeExit(instant: string): string {
    const isSameDay = calendar.getDay(instant) === day;
    const time = isSameDay ? calendar.formatTime(instant) : calendar.formatDateTime(instant);
    return t('passes.entries.exitedAt', { time });
  }

  const title = reason === 'resident' ? t('passes.reasons.resident') : getGuestName(entry);
  const grounds = describeGrounds();
  const lines = [
    joinMeta(
      !isDayHidden && day !== calendar.getDay() && calendar.formatDay(enteredAt),
      !houseId && houseNumber && t('common.house', { number: houseNumber }),
      grounds !== title && grounds,
      formatPlate(entry.plate),
    ),
    joinMeta(
      !entry.isExitOnly && exitedAt && describeExit(exitedAt),
      role === 'manager' && t('passes.entries.guard', { name: entry.guardName }),
    ),
    flagReason && t(`passes.entries.flags.${flagReason}`),
  ];
  return (
    <Row
      {...getEntryAppearance(entry)}
      title={title}
      titleLines={2}
      meta={lines.filter(Boolean).join('\n')}
      metaColor={flagReason ? 'danger' : 'muted'}
      value={calendar.formatTime(enteredAt)}
    />
  );
}
