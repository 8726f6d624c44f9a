import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeScope } from '@/components/ui/screens/ThemeScope';
import { PALETTES } from '@/constants/theme';
import { useAppearance } from '@/hooks/useAppearance';
import { SessionManagerContext } from '@/hooks/useSession';
import { queryClient } from '@/http/queryClient';
import type { SessionManager } from '@/services/SessionManager';

interface AppProvidersProps {
  sessionManager: SessionManager;
  children: ReactNode;
}

export function AppProviders({ sessionManager, children }: AppProvidersProps) {
  const scheme = useAppearance();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: PALETTES[scheme].background },
  };

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <SessionManagerContext value={sessionManager}>
            <ThemeProvider value={navigationTheme}>
              <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
              <ThemeScope scheme={scheme} className="flex-1 overflow-hidden bg-background">
                {children}
              </ThemeScope>
            </ThemeProvider>
          </SessionManagerContext>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
