import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { mergeClasses } from '@/utils/classNames';

interface SelectBoxProps {
  label: string;
  text: string | undefined;
  icon?: LucideIcon;
  hasError?: boolean;
  onPress?: () => void;
}

/** Looks like an input and opens a picker. */
export function SelectBox({ label, text, icon = ChevronDown, hasError, onPress }: SelectBoxProps) {
  const { t } = useTranslation();
  const shownText = text ?? t('common.choose');
  const content = (
    <View
      className={mergeClasses(
        'min-h-14 flex-row items-center gap-2 rounded-xl border bg-surface px-4 py-2',
        hasError ? 'border-danger' : 'border-border',
      )}
    >
      <Text color={text ? 'foreground' : 'muted'} className="flex-1 text-[16px] leading-[21px]">
        {shownText}
      </Text>
      <Icon icon={icon} size={18} color="muted" />
    </View>
  );
  return onPress ? (
    <Touchable aria-label={`${label}: ${shownText}`} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View aria-hidden>{content}</View>
  );
}
