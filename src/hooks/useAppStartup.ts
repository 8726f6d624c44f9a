import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { watchConnection } from '@/services/connection';
import { SessionManager } from '@/services/SessionManager';

import { useServices } from './useServices';

const FONTS = {
  Geist_400Regular,
  Geist_500Medium,
  Geist_600SemiBold,
  Geist_700Bold,
  Lora_400Regular_Italic,
};

void SplashScreen.preventAutoHideAsync();

/** Returns the session manager once fonts and local data have loaded; the splash shows until then. */
export function useAppStartup(): SessionManager | undefined {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [outcome, setOutcome] = useState<PromiseSettledResult<SessionManager>>();
  const isSettled = !!outcome && (areFontsLoaded || !!fontError);

  useEffect(() => {
    const stopWatching = watchConnection();
    const startup = SessionManager.restoreSession(services);
    void Promise.allSettled([startup]).then(([result]) => setOutcome(result));
    return () => {
      stopWatching();
      startup.then(
        (manager) => manager.stopSession(),
        () => undefined,
      );
    };
  }, [services]);

  useEffect(() => {
    if (isSettled) {
      SplashScreen.hide();
    }
  }, [isSettled]);

  if (outcome?.status === 'rejected') {
    throw outcome.reason;
  }
  return isSettled ? outcome.value : undefined;
}
