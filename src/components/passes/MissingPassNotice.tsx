import Ban from 'lucide-react-native/icons/ban';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/states/Notice';
import type { MissingPass } from '@/hooks/passes/useGate';

const APPEARANCE = {
  noMatches: { icon: SearchX, tone: 'neutral' },
  noList: { icon: CloudAlert, tone: 'warning' },
  checking: { icon: Hourglass, tone: 'neutral' },
  unknown: { icon: Ban, tone: 'danger' },
  offline: { icon: WifiOff, tone: 'danger' },
  failed: { icon: CloudAlert, tone: 'warning' },
} as const;

export function MissingPassNotice({ reason, retry }: MissingPass) {
  const { t } = useTranslation();
  return (
    <Notice
      {...APPEARANCE[reason]}
      title={t(`passes.missing.${reason}.title`)}
      message={t(`passes.missing.${reason}.message`)}
      onPress={reason === 'failed' ? retry : undefined}
    />
  );
}
