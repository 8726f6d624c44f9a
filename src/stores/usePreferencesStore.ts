import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ColorScheme } from '@/constants/theme';

export type Language = 'uk' | 'en';
export type Appearance = ColorScheme | 'system';

interface Preferences {
  language: Language;
  appearance: Appearance;
  /** False on a fresh install, when the iOS keychain may still hold an earlier install's session. */
  hasLaunched: boolean;
}

function getDeviceLanguage(): Language {
  const locales = getLocales();
  const languageCode = locales.find((locale) =>
    ['uk', 'en'].includes(locale.languageCode ?? ''),
  )?.languageCode;
  return languageCode === 'en' ? 'en' : 'uk';
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: getDeviceLanguage(),
      appearance: 'system',
      hasLaunched: false,
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
