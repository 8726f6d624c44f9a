import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Icon } from '@/components/ui/content/Icon';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import type { ColorToken, Tone } from '@/constants/theme';
import { useIsOffline } from '@/stores/useConnectionStore';
import { mergeClasses } from '@/utils/classNames';

export interface RowProps {
  title: string;
  titleColor?: ColorToken;
  titleLines?: number;
  meta?: string | null;
  metaColor?: ColorToken;
  metaLines?: number;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Muted text before the chevron. */
  value?: string;
  /** Replaces the chevron; `null` removes it. */
  trailing?: ReactNode;
  /** Makes the row one choice of several, with a check mark when true. */
  isSelected?: boolean;
  /** Disables the row while offline. */
  requiresNetwork?: boolean;
  onPress?: () => void;
}

/** One line of a RowGroup or of a grouped PagedList. */
export function Row({
  title,
  titleColor,
  titleLines,
  meta,
  metaColor = 'muted',
  metaLines,
  icon,
  tone,
  leading,
  value,
  trailing,
  isSelected,
  requiresNetwork,
  onPress,
}: RowProps) {
  const { t } = useTranslation();
  const isBlockedOffline = useIsOffline() && !!requiresNetwork;
  const isChoice = isSelected !== undefined;
  const indicator = isChoice
    ? isSelected && <Icon icon={Check} />
    : onPress && <Icon icon={ChevronRight} size={18} color="muted" />;
  const className = 'min-h-14 flex-row items-center gap-3 px-4 py-3';
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1">
        <Text variant="label" color={titleColor} numberOfLines={titleLines}>
          {title}
        </Text>
        {!!meta && (
          <Text variant="meta" color={metaColor} numberOfLines={metaLines}>
            {meta}
          </Text>
        )}
      </View>
      {!!value && (
        <Text color="muted" className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
      {trailing === undefined ? indicator : trailing}
    </>
  );

  return onPress ? (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      accessibilityHint={isBlockedOffline ? t('common.offline.actionHint') : undefined}
      disabled={isBlockedOffline}
      onPress={() => onPress()}
      className={mergeClasses(className, isBlockedOffline && 'opacity-40')}
    >
      {content}
    </Touchable>
  ) : (
    <View className={className}>{content}</View>
  );
}
