import type { LucideIcon } from 'lucide-react-native';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Hammer from 'lucide-react-native/icons/hammer';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Trash from 'lucide-react-native/icons/trash';
import Trees from 'lucide-react-native/icons/trees';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import type { Tone } from '@/constants/theme';
import type { ServiceIcon, ServiceOrderStatus } from '@/http/generated/api.schemas';

export const SERVICE_APPEARANCE: Record<ServiceIcon, { icon: LucideIcon; tone: Tone }> = {
  lawn: { icon: Sprout, tone: 'success' },
  tree: { icon: Trees, tone: 'success' },
  water: { icon: Droplets, tone: 'info' },
  electrical: { icon: Zap, tone: 'warning' },
  plumbing: { icon: Wrench, tone: 'warning' },
  repair: { icon: Hammer, tone: 'warning' },
  cleaning: { icon: Sparkles, tone: 'info' },
  snow: { icon: Snowflake, tone: 'info' },
  waste: { icon: Trash, tone: 'neutral' },
  heating: { icon: Flame, tone: 'danger' },
  delivery: { icon: Truck, tone: 'neutral' },
  other: { icon: ConciergeBell, tone: 'neutral' },
};

export const ORDER_STATUS_TONES: Record<ServiceOrderStatus, Tone> = {
  new: 'warning',
  confirmed: 'info',
  done: 'success',
  cancelled: 'neutral',
};
