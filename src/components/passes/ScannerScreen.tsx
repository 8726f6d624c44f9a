import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useScannedPass } from '@/hooks/passes/useGate';
import { useServices } from '@/hooks/useServices';
import { goBack } from '@/services/navigation';

import { AdmissionCard } from './AdmissionCard';
import { MissingPassNotice } from './MissingPassNotice';

/** Also closes the scanner, because it reads the camera permission only on mount. */
function openSettings(): void {
  goBack();
  void Linking.openSettings();
}

/** The camera keeps running, so the next QR code replaces a refused one without a tap. */
export function ScannerScreen() {
  const { t } = useTranslation();
  const { QrScanner } = useServices();
  const [token, setToken] = useState<string>();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const { pass, missingPass } = useScannedPass(token);

  if (isCameraDenied) {
    return (
      <StackScreen title={t('passes.scanner.title')} offlineMessage={t('passes.offline.gate')}>
        <ScrollContent>
          <EmptyState
            icon={CameraOff}
            title={t('passes.scanner.deniedTitle')}
            message={t('passes.scanner.deniedMessage')}
            action={{ label: t('common.openSettings'), onPress: openSettings }}
          />
        </ScrollContent>
      </StackScreen>
    );
  }

  const footer = (
    <View aria-live="polite" className="min-h-16 justify-center">
      {pass && <AdmissionCard key={pass.id} pass={pass} onAdmitted={goBack} />}
      {!pass && !!token && <MissingPassNotice {...missingPass} />}
      {!token && (
        <Text color="muted" className="text-center">
          {t('passes.scanner.hint')}
        </Text>
      )}
    </View>
  );
  return (
    <StackScreen
      title={t('passes.scanner.title')}
      offlineMessage={t('passes.offline.gate')}
      footer={footer}
    >
      <View className="mx-4 mb-3 flex-1 items-center justify-center overflow-hidden rounded-3xl bg-inset">
        <QrScanner onScan={setToken} onPermissionDenied={() => setIsCameraDenied(true)} />
        <View
          pointerEvents="none"
          className="size-56 max-h-[80%] rounded-3xl border-[3px] border-white"
        />
      </View>
    </StackScreen>
  );
}
