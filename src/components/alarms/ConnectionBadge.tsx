import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/content/Badge';
import { useFreshness } from '@/hooks/alarms/useFreshness';
import { useOpenIncidents } from '@/hooks/alarms/useIncidents';

const APPEARANCE = {
  live: { icon: Wifi, tone: 'success' },
  checking: { icon: RefreshCw, tone: 'warning' },
  outdated: { icon: WifiOff, tone: 'danger' },
} as const;

/** For staff: whether the poll of open incidents is succeeding. */
export function ConnectionBadge() {
  const { t } = useTranslation();
  const freshness = useFreshness(useOpenIncidents());
  return <Badge label={t(`alarms.connection.${freshness}`)} {...APPEARANCE[freshness]} />;
}
