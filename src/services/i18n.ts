import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ApiError, NetworkError, UnsavedChangesError } from '@/http/errors';
import { en } from '@/locales/en';
import { uk } from '@/locales/uk';
import { usePreferencesStore } from '@/stores/usePreferencesStore';
import { showToast } from '@/stores/useToastStore';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, uk: { translation: uk } },
  lng: usePreferencesStore.getState().language,
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

usePreferencesStore.subscribe(({ language }) => {
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
});

export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) {
    return i18n.t(error.reason === 'timeout' ? 'common.errors.timeout' : 'common.errors.network');
  }
  if (error instanceof UnsavedChangesError) {
    return i18n.t('common.alreadySaved.notSent');
  }
  return (error instanceof ApiError && error.userMessage) || i18n.t('common.errors.unexpected');
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
