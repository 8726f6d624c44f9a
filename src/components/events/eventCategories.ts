import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Sparkles from 'lucide-react-native/icons/sparkles';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import Volleyball from 'lucide-react-native/icons/volleyball';

import type { Tone } from '@/constants/theme';
import type { EventCategory } from '@/http/generated/api.schemas';

export const CATEGORY_STYLES: Record<EventCategory, { icon: LucideIcon; tone: Tone }> = {
  meetup: { icon: Coffee, tone: 'info' },
  holiday: { icon: PartyPopper, tone: 'warning' },
  sport: { icon: Volleyball, tone: 'success' },
  kids: { icon: ToyBrick, tone: 'danger' },
  other: { icon: Sparkles, tone: 'neutral' },
};

export const EVENT_CATEGORIES = Object.keys(CATEGORY_STYLES) as EventCategory[];
