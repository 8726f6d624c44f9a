import type { LucideIcon } from 'lucide-react-native';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Car from 'lucide-react-native/icons/car';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import QrCode from 'lucide-react-native/icons/qr-code';
import TimerOff from 'lucide-react-native/icons/timer-off';
import User from 'lucide-react-native/icons/user';

import type { Tone } from '@/constants/theme';
import type { PassState } from '@/domain/passes/passValidity';
import type { PassEntryResponse } from '@/http/generated/api.schemas';

export const STATE_APPEARANCE: Record<PassState, { icon: LucideIcon; tone: Tone }> = {
  active: { icon: QrCode, tone: 'success' },
  not_yet_valid: { icon: CalendarClock, tone: 'info' },
  outside_schedule: { icon: CalendarClock, tone: 'info' },
  used: { icon: CheckCheck, tone: 'neutral' },
  revoked: { icon: Ban, tone: 'danger' },
  expired: { icon: TimerOff, tone: 'neutral' },
};

export function getGuestIcon({ plate }: { plate: string | null }): LucideIcon {
  return plate ? Car : User;
}

export function getEntryAppearance(entry: PassEntryResponse): { icon: LucideIcon; tone: Tone } {
  if (entry.flagReason) {
    return { icon: Flag, tone: 'danger' };
  }
  if (entry.reason === 'emergency') {
    return { icon: Ambulance, tone: 'danger' };
  }
  return { icon: entry.isExitOnly ? LogOut : getGuestIcon(entry), tone: 'neutral' };
}

/** Joins the groups of `plate` with no-break spaces, so that a line never ends inside it. */
export function formatPlate(plate: string | null): string | undefined {
  return plate?.replace(/ /g, '\u00A0');
}
