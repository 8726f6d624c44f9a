import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { usePassText } from '@/hooks/passes/usePassText';
import { useCalendar } from '@/hooks/useCalendar';
import { useUser } from '@/hooks/useSession';
import type { PassEntryResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { formatPlate, getGuestIcon } from './passAppearance';

interface EntryRowProps {
  entry: PassEntryResponse;
  /** Set when a section label already names the day. */
  isDayHidden?: boolean;
}

export function EntryRow({ entry, isDayHidden }: EntryRowProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { getGuestName } = usePassText();
  const isGuard = useUser().role === 'guard';
  const { enteredAt, flagReason } = entry;
  const isToday = calendar.getDay(enteredAt) === calendar.getDay();
  const summary = joinMeta(
    !isDayHidden && !isToday && calendar.formatDay(enteredAt),
    isGuard && t('common.house', { number: entry.houseNumber }),
    entry.passType ? t(`passes.types.${entry.passType}`) : t('passes.entries.withoutPass'),
    formatPlate(entry.plate),
  );
  return (
    <Row
      icon={flagReason ? Flag : getGuestIcon(entry)}
      tone={flagReason ? 'danger' : 'neutral'}
      title={getGuestName(entry)}
      titleLines={2}
      meta={flagReason ? `${summary}\n${t(`passes.entries.flags.${flagReason}`)}` : summary}
      metaColor={flagReason ? 'danger' : 'muted'}
      value={calendar.formatTime(enteredAt)}
    />
  );
}
