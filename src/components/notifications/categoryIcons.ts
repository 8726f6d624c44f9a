import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Newspaper from 'lucide-react-native/icons/newspaper';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Vote from 'lucide-react-native/icons/vote';
import Wallet from 'lucide-react-native/icons/wallet';
import ZapOff from 'lucide-react-native/icons/zap-off';

import type { NotificationCategory } from '@/http/generated/api.schemas';

export const CATEGORY_ICONS: Record<NotificationCategory, LucideIcon> = {
  news: Newspaper,
  outages: ZapOff,
  requests: MessageSquare,
  bills: Wallet,
  orders: ClipboardList,
  events: PartyPopper,
  polls: Vote,
  reservations: CalendarDays,
  guests: QrCode,
  entry_requests: DoorOpen,
  security: ShieldAlert,
};
