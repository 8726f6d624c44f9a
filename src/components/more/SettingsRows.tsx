import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Globe from 'lucide-react-native/icons/globe';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, showLanguageMenu } from '@/components/accounts/showLanguageMenu';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { showMenu } from '@/stores/useDialogStore';
import { type Appearance, usePreferencesStore } from '@/stores/usePreferencesStore';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function SettingsRows() {
  const { t } = useTranslation();
  const { language, appearance } = usePreferencesStore();

  function showAppearanceMenu(): void {
    showMenu(
      t('more.appearance'),
      APPEARANCES.map((option) => ({
        label: t(`more.appearances.${option}`),
        isSelected: option === appearance,
        onPress: () => usePreferencesStore.setState({ appearance: option }),
      })),
    );
  }

  return (
    <RowGroup label={t('more.settings')}>
      <Row
        icon={Globe}
        title={t('more.language')}
        meta={LANGUAGE_NAMES[language]}
        onPress={showLanguageMenu}
      />
      <Row
        icon={SunMoon}
        title={t('more.appearance')}
        meta={t(`more.appearances.${appearance}`)}
        onPress={showAppearanceMenu}
      />
      <Row
        icon={Bell}
        title={t('notifications.title')}
        onPress={() => router.push('/notification-settings')}
      />
    </RowGroup>
  );
}
