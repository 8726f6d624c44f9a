import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Fence from 'lucide-react-native/icons/fence';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/actions/Button';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { ThemeScope } from '@/components/ui/screens/ThemeScope';
import { usePreferencesStore } from '@/stores/usePreferencesStore';
import { useSessionStore } from '@/stores/useSessionStore';

import { AccessEndedScreen } from './AccessEndedScreen';
import { LANGUAGE_NAMES, showLanguageMenu } from './showLanguageMenu';
import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const language = usePreferencesStore((state) => state.language);
  const accessEndedMessage = useSessionStore((state) => state.accessEndedMessage);

  if (accessEndedMessage) {
    return <AccessEndedScreen message={accessEndedMessage} />;
  }
  return (
    <ThemeScope scheme="dark" className="flex-1 bg-background">
      {isFocused && <StatusBar style="light" />}
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="min-h-72 grow">
          <WelcomeIllustration />
          <View
            className="flex-row items-center gap-2 px-6"
            style={{ paddingTop: insets.top + 20 }}
          >
            <Icon icon={Fence} size={26} />
            <Text variant="heading" className="text-[22px] leading-[28px]">
              Sadyba
            </Text>
          </View>
        </View>
        <View className="px-6" style={{ paddingBottom: insets.bottom + 8 }}>
          <Text role="heading" variant="hero">
            {t('accounts.welcome.headline')}
            {'\n'}
            <Text variant="hero" className="font-serif">
              {t('accounts.welcome.headlineAccent')}
            </Text>
          </Text>
          <Text color="muted" className="mb-6 mt-3 text-[16px] leading-[23px]">
            {t('accounts.welcome.message')}
          </Text>
          <Button
            icon={Mail}
            label={t('accounts.welcome.continue')}
            onPress={() => router.push('/sign-in')}
          />
          <Button
            isCompact
            variant="plain"
            icon={Globe}
            label={LANGUAGE_NAMES[language]}
            onPress={showLanguageMenu}
            className="mt-2"
          />
        </View>
      </ScrollView>
    </ThemeScope>
  );
}
