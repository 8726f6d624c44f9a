import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';

import type { Tone } from '@/constants/theme';
import type { EntryRequestStatus } from '@/http/generated/api.schemas';

export const STATUS_APPEARANCE: Record<EntryRequestStatus, { icon: LucideIcon; tone: Tone }> = {
  pending: { icon: Hourglass, tone: 'warning' },
  approved: { icon: Check, tone: 'success' },
  declined: { icon: Ban, tone: 'danger' },
  cancelled: { icon: X, tone: 'neutral' },
  expired: { icon: TimerOff, tone: 'neutral' },
};
