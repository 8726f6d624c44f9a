import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmergencyControls } from '@/components/alarms/EmergencyControls';
import { Button, type ButtonProps } from '@/components/ui/actions/Button';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { getTabBarOffset } from '@/components/ui/screens/TabBar';
import { OfflineBanner } from '@/components/ui/states/OfflineBanner';
import { SilentErrorBoundary } from '@/components/ui/states/SilentErrorBoundary';
import { TAB_BAR_HEIGHT, type Tone } from '@/constants/theme';
import { BottomInsetContext } from '@/hooks/useBottomInset';

interface FallbackScreenProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  action: ButtonProps;
  onBack?: () => void;
}

/** Takes the place of a screen that cannot be shown, and keeps Panic and the guard's alerts. */
export function FallbackScreen({
  icon,
  tone,
  title,
  message,
  action,
  onBack,
}: FallbackScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <OfflineBanner />
      <BottomInsetContext value={getTabBarOffset(insets.bottom) + TAB_BAR_HEIGHT}>
        <ScrollContent>
          <View className="grow items-center justify-center px-2 py-6">
            <IconTile icon={icon} tone={tone} isLarge />
            <Text role="heading" variant="heading" className="mt-4 text-center">
              {title}
            </Text>
            <Text color="muted" className="mt-1.5 text-center">
              {message}
            </Text>
            <View className="mt-5 flex-row flex-wrap justify-center gap-2">
              {onBack && (
                <Button
                  label={t('common.back')}
                  variant="outline"
                  onPress={onBack}
                  className="px-5"
                />
              )}
              <Button {...action} className="px-5" />
            </View>
          </View>
          <SilentErrorBoundary>
            <EmergencyControls />
          </SilentErrorBoundary>
        </ScrollContent>
      </BottomInsetContext>
    </View>
  );
}
