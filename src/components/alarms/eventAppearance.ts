import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Tone } from '@/constants/theme';
import type {
  IncidentStatus,
  SecurityEventResponse,
  SecurityEventType,
} from '@/http/generated/api.schemas';
import { i18n } from '@/services/i18n';
import { joinMeta } from '@/utils/text';

export const EVENT_APPEARANCE: Record<SecurityEventType, { icon: LucideIcon; tone: Tone }> = {
  arm: { icon: Lock, tone: 'neutral' },
  disarm: { icon: LockOpen, tone: 'neutral' },
  alarm: { icon: BellRing, tone: 'danger' },
  panic: { icon: Siren, tone: 'danger' },
  tamper: { icon: ShieldAlert, tone: 'warning' },
  offline: { icon: WifiOff, tone: 'warning' },
};

export const STATUS_TONES: Record<IncidentStatus, Tone> = {
  open: 'danger',
  acknowledged: 'info',
  resolved: 'success',
};

/** `Panic · House 47`, with no line break before the number. */
export function formatIncidentTitle({ type, houseNumber }: SecurityEventResponse): string {
  const house = i18n.t('common.house', { number: houseNumber }).replace(' ', '\u00A0');
  return joinMeta(i18n.t(`alarms.types.${type}`), house);
}
