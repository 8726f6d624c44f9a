import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Router from 'lucide-react-native/icons/router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Tone } from '@/constants/theme';
import type { SiaStatus } from '@/http/generated/api.schemas';

export const HUB_APPEARANCE: Record<SiaStatus, { icon: LucideIcon; tone: Tone }> = {
  not_connected: { icon: Router, tone: 'neutral' },
  waiting: { icon: Hourglass, tone: 'info' },
  online: { icon: ShieldCheck, tone: 'success' },
  offline: { icon: WifiOff, tone: 'warning' },
  key_revoked: { icon: KeyRound, tone: 'warning' },
};
