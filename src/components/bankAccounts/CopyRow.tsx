import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/actions/IconButton';
import { Text } from '@/components/ui/content/Text';
import { showErrorToast } from '@/services/i18n';
import { showToast } from '@/stores/useToastStore';

export function CopyRow({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation();
  function copyValue(): void {
    setStringAsync(value).then(() => showToast(t('common.copied')), showErrorToast);
  }

  return (
    <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
      <View className="min-w-0 flex-1">
        <Text variant="meta" color="muted">
          {label}
        </Text>
        <Text selectable variant="label">
          {value}
        </Text>
      </View>
      <IconButton
        icon={Copy}
        variant="plain"
        label={t('bank.copy', { label })}
        onPress={copyValue}
      />
    </View>
  );
}
