import BookUser from 'lucide-react-native/icons/book-user';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Car from 'lucide-react-native/icons/car';
import Cctv from 'lucide-react-native/icons/cctv';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Drill from 'lucide-react-native/icons/drill';
import Flag from 'lucide-react-native/icons/flag';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Gauge from 'lucide-react-native/icons/gauge';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import ZapOff from 'lucide-react-native/icons/zap-off';

/** The tiles of Manage. Their texts are under `households.manage` in the locale files. */
export const MANAGE_SECTIONS = [
  {
    name: 'town',
    tone: 'info',
    links: [
      { name: 'houses', path: '/houses', icon: House },
      { name: 'cars', path: '/cars', icon: Car },
      { name: 'staff', path: '/staff', icon: Users },
      { name: 'town', path: '/town', icon: MapPin },
    ],
  },
  {
    name: 'utilities',
    tone: 'success',
    links: [
      { name: 'bills', path: '/bills', icon: ReceiptText },
      { name: 'bankAccount', path: '/bank-account', icon: Landmark },
      { name: 'meters', path: '/meters', icon: Gauge },
      { name: 'outages', path: '/outages', icon: ZapOff },
    ],
  },
  {
    name: 'amenities',
    tone: 'warning',
    links: [
      { name: 'catalogue', path: '/catalogue', icon: ConciergeBell },
      { name: 'facilities', path: '/facilities', icon: CalendarCheck },
      { name: 'sharing', path: '/sharing', icon: Drill },
      { name: 'documents', path: '/documents', icon: FolderOpen },
      { name: 'contacts', path: '/contacts', icon: BookUser },
      { name: 'faq', path: '/faq', icon: CircleQuestionMark },
    ],
  },
  {
    name: 'oversight',
    tone: 'neutral',
    links: [
      { name: 'entryLog', path: '/pass-entries', icon: DoorOpen },
      { name: 'cameras', path: '/cameras', icon: Cctv },
      { name: 'reports', path: '/reports', icon: Flag },
      { name: 'audit', path: '/audit-log', icon: ScrollText },
    ],
  },
] as const;
