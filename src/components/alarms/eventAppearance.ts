import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Siren from 'lucide-react-native/icons/siren';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wind from 'lucide-react-native/icons/wind';

import type { Tone } from '@/constants/theme';
import type {
  IncidentKind,
  IncidentStatus,
  SecurityEventResponse,
  SecurityEventType,
} from '@/http/generated/api.schemas';
import { i18n } from '@/services/i18n';
import { joinMeta } from '@/utils/text';

export type EventDetails = Pick<SecurityEventResponse, 'type'> &
  Partial<Pick<SecurityEventResponse, 'kind' | 'zone'>>;
type EventName = SecurityEventType | IncidentKind;

const EVENT_APPEARANCE: Record<EventName, { icon: LucideIcon; tone: Tone }> = {
  arm: { icon: Lock, tone: 'neutral' },
  disarm: { icon: LockOpen, tone: 'neutral' },
  alarm: { icon: BellRing, tone: 'danger' },
  panic: { icon: Siren, tone: 'danger' },
  tamper: { icon: ShieldAlert, tone: 'warning' },
  offline: { icon: WifiOff, tone: 'warning' },
  burglary: { icon: BellRing, tone: 'danger' },
  fire: { icon: Flame, tone: 'danger' },
  gas: { icon: Wind, tone: 'danger' },
  leak: { icon: Droplets, tone: 'danger' },
  medical: { icon: HeartPulse, tone: 'danger' },
  duress: { icon: VolumeOff, tone: 'danger' },
};

export const STATUS_TONES: Record<IncidentStatus, Tone> = {
  open: 'danger',
  acknowledged: 'info',
  resolved: 'success',
};

function getEventName({ type, kind }: EventDetails): EventName {
  return kind && kind !== 'other' ? kind : type;
}

export function getEventAppearance(event: EventDetails) {
  return EVENT_APPEARANCE[getEventName(event)];
}

export function formatEventName(event: EventDetails): string {
  return i18n.t(`alarms.types.${getEventName(event)}`);
}

export function formatZone({ zone }: EventDetails): string | undefined {
  return zone ? i18n.t('alarms.zone', { zone }) : undefined;
}

/** `Panic · House 47`, with no line break before the number. */
export function formatIncidentTitle(incident: SecurityEventResponse): string {
  const house = i18n.t('common.house', { number: incident.houseNumber }).replace(' ', '\u00A0');
  return joinMeta(formatEventName(incident), house);
}
