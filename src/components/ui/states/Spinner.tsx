import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

export function Spinner({ color = 'muted' }: { color?: ColorToken }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={usePalette()[color]} />;
}
