import { i18n } from '@/services/i18n';
import { showMenu } from '@/stores/useDialogStore';
import { type Language, usePreferencesStore } from '@/stores/usePreferencesStore';

/** Each name is in its own language, whatever the current language is. */
export const LANGUAGE_NAMES: Record<Language, string> = { uk: 'Українська', en: 'English' };

export function showLanguageMenu(): void {
  showMenu(
    i18n.t('more.language'),
    (['uk', 'en'] as const).map((language) => ({
      label: LANGUAGE_NAMES[language],
      isSelected: language === usePreferencesStore.getState().language,
      onPress: () => usePreferencesStore.setState({ language }),
    })),
  );
}
