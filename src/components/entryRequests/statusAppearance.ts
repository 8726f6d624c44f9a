import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';

import type { Tone } from '@/constants/theme';
import type { EntryRequestResponse, EntryRequestStatus } from '@/http/generated/api.schemas';

type Outcome = EntryRequestStatus | 'logged';

/** `logged` if the guard let the visitor in without an answer in the app. */
export function getOutcome({ status, entryId }: EntryRequestResponse): Outcome {
  return entryId && status !== 'approved' ? 'logged' : status;
}

export const STATUS_APPEARANCE: Record<Outcome, { icon: LucideIcon; tone: Tone }> = {
  pending: { icon: Hourglass, tone: 'warning' },
  approved: { icon: Check, tone: 'success' },
  logged: { icon: Check, tone: 'success' },
  declined: { icon: Ban, tone: 'danger' },
  cancelled: { icon: X, tone: 'neutral' },
  expired: { icon: TimerOff, tone: 'neutral' },
};
