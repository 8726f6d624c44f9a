import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConnectionStore } from '@/stores/useConnectionStore';

import { Notice } from './Notice';

/** `message` replaces the default text on a screen that keeps working offline. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  const { isServerReachable, isSocketInterrupted } = useConnectionStore();
  if (isServerReachable && !isSocketInterrupted) {
    return null;
  }
  return (
    <View aria-live="polite" className="px-4 pb-3">
      {isServerReachable ? (
        <Notice icon={RefreshCw} tone="warning" message={t('common.offline.reconnecting')} />
      ) : (
        <Notice icon={WifiOff} tone="warning" message={message ?? t('common.offline.banner')} />
      )}
    </View>
  );
}
