import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/actions/IconButton';
import { Text } from '@/components/ui/content/Text';
import { copyText } from '@/services/clipboard';

interface CopyRowProps {
  label: string;
  value: string;
  warning?: string;
}

export function CopyRow({ label, value, warning }: CopyRowProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
      <View className="min-w-0 flex-1">
        <Text variant="meta" color="muted">
          {label}
        </Text>
        <Text selectable variant="label">
          {value}
        </Text>
        {!!warning && (
          <Text variant="meta" color="warning">
            {warning}
          </Text>
        )}
      </View>
      <IconButton
        icon={Copy}
        variant="plain"
        label={`${t('common.copy')}: ${label}`}
        onPress={() => copyText(value)}
      />
    </View>
  );
}
