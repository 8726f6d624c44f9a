import type { LucideIcon } from 'lucide-react-native';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Tone } from '@/constants/theme';
import type { Freshness } from '@/hooks/alarms/useFreshness';
import type { AlarmStateResponse, CommandMode } from '@/http/generated/api.schemas';
import { i18n } from '@/services/i18n';
import type { TownCalendar } from '@/utils/dates';

export interface AlarmDescription {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  note: string;
  /** Set only if it is known to be the hub's current mode. */
  confirmedMode?: CommandMode;
}

const MODE_APPEARANCE = {
  armed: { icon: ShieldCheck, tone: 'success' },
  night: { icon: MoonStar, tone: 'info' },
  disarmed: { icon: ShieldOff, tone: 'neutral' },
} as const;

function describeUnknownState(note: string): AlarmDescription {
  return { icon: ShieldQuestionMark, tone: 'warning', title: i18n.t('alarms.modes.unknown'), note };
}

export function describeAlarmState(
  state: AlarmStateResponse | undefined,
  freshness: Freshness,
  calendar: TownCalendar,
): AlarmDescription {
  const { t } = i18n;
  if (freshness === 'outdated') {
    return describeUnknownState(
      state?.hasHub && state.mode !== 'unknown'
        ? t('alarms.lastKnown', { status: t(`alarms.modes.${state.mode}`) })
        : t('alarms.hub.noServer'),
    );
  }
  if (!state || freshness === 'checking') {
    return {
      icon: Shield,
      tone: 'neutral',
      title: t('alarms.hub.checking'),
      note: t('alarms.hub.checkingNote'),
    };
  }
  if (state.isOffline) {
    return {
      icon: WifiOff,
      tone: 'warning',
      title: t('alarms.hub.offline'),
      note: t('alarms.hub.offlineNote'),
    };
  }
  if (state.mode === 'unknown' || !state.updatedAt) {
    return describeUnknownState(t('alarms.hub.noReport'));
  }
  return {
    ...MODE_APPEARANCE[state.mode],
    title: t(`alarms.modes.${state.mode}`),
    note: t('alarms.hub.confirmed', { time: calendar.formatDateTime(state.updatedAt) }),
    confirmedMode: state.mode,
  };
}
