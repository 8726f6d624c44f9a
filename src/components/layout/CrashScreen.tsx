import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ThemeScope } from '@/components/ui/screens/ThemeScope';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useAppearance } from '@/hooks/useAppearance';
import { reportError } from '@/services/crashReports';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const scheme = useAppearance();

  useEffect(() => {
    SplashScreen.hide();
    reportError(error);
  }, [error]);

  return (
    <ThemeScope scheme={scheme} className="flex-1 justify-center bg-background">
      <EmptyState
        icon={TriangleAlert}
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crashMessage')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </ThemeScope>
  );
}
