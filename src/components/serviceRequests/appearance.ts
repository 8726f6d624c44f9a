import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Construction from 'lucide-react-native/icons/construction';
import Droplets from 'lucide-react-native/icons/droplets';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Send from 'lucide-react-native/icons/send';
import Shield from 'lucide-react-native/icons/shield';
import Trees from 'lucide-react-native/icons/trees';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import type { Tone } from '@/constants/theme';
import type { RequestCategory, RequestStatus } from '@/http/generated/api.schemas';

export const CATEGORY_APPEARANCE: Record<RequestCategory, { icon: LucideIcon; tone: Tone }> = {
  plumbing: { icon: Droplets, tone: 'info' },
  electrical: { icon: Zap, tone: 'warning' },
  roads: { icon: Construction, tone: 'neutral' },
  landscaping: { icon: Trees, tone: 'success' },
  security: { icon: Shield, tone: 'neutral' },
  complaint: { icon: MessageSquareWarning, tone: 'danger' },
  other: { icon: MessageSquare, tone: 'neutral' },
};

export const STATUS_APPEARANCE: Record<RequestStatus, { icon: LucideIcon; tone: Tone }> = {
  new: { icon: Send, tone: 'neutral' },
  in_progress: { icon: Wrench, tone: 'info' },
  waiting_resident: { icon: Hourglass, tone: 'warning' },
  resolved: { icon: CircleCheck, tone: 'success' },
  closed: { icon: Lock, tone: 'neutral' },
};
