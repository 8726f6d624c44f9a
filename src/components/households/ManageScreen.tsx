import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Cctv from 'lucide-react-native/icons/cctv';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Drill from 'lucide-react-native/icons/drill';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';

const SECTIONS = [
  {
    name: 'people',
    links: [
      { name: 'houses', path: '/houses', icon: House },
      { name: 'staff', path: '/staff', icon: Users },
    ],
  },
  {
    name: 'utilities',
    links: [
      { name: 'bills', path: '/bills', icon: ReceiptText },
      { name: 'meters', path: '/meters', icon: Gauge },
      { name: 'outages', path: '/outages', icon: ZapOff },
    ],
  },
  {
    name: 'amenities',
    links: [
      { name: 'catalogue', path: '/catalogue', icon: ConciergeBell },
      { name: 'facilities', path: '/facilities', icon: CalendarCheck },
      { name: 'sharing', path: '/sharing', icon: Drill },
      { name: 'cameras', path: '/cameras', icon: Cctv },
    ],
  },
  {
    name: 'town',
    links: [
      { name: 'faq', path: '/faq', icon: CircleQuestionMark },
      { name: 'reports', path: '/reports', icon: Flag },
      { name: 'town', path: '/town', icon: MapPin },
    ],
  },
] as const;

export function ManageScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('more.manage')}>
      <ScrollContent>
        {SECTIONS.map((section) => (
          <RowGroup key={section.name} label={t(`households.manage.sections.${section.name}`)}>
            {section.links.map(({ name, path, icon }) => (
              <Row
                key={name}
                icon={icon}
                title={t(`households.manage.${name}.title`)}
                meta={t(`households.manage.${name}.hint`)}
                onPress={() => router.push(path)}
              />
            ))}
          </RowGroup>
        ))}
      </ScrollContent>
    </StackScreen>
  );
}
