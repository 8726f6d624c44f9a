import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Spinner } from '@/components/ui/states/Spinner';
import type { ColorToken } from '@/constants/theme';
import { useIsOffline } from '@/stores/useConnectionStore';
import { mergeClasses } from '@/utils/classNames';

import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-foreground', color: 'background' },
  secondary: { className: 'bg-inset', color: 'foreground' },
  outline: { className: 'border border-border bg-surface', color: 'foreground' },
  plain: { className: 'bg-transparent', color: 'foreground' },
  danger: { className: 'bg-panic', color: 'white' },
  disabled: { className: 'bg-inset', color: 'muted' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while offline; the offline banner gives the reason. */
  requiresNetwork?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading = false,
  isDisabled,
  requiresNetwork,
  className,
}: ButtonProps) {
  const { t } = useTranslation();
  const isBlockedOffline = useIsOffline() && !!requiresNetwork;
  const isUnavailable = !!isDisabled || isBlockedOffline;
  const { className: variantClassName, color } = VARIANTS[isUnavailable ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      accessibilityHint={isBlockedOffline ? t('common.offline.actionHint') : undefined}
      disabled={isUnavailable || isLoading}
      onPress={() => onPress()}
      className={mergeClasses(
        'flex-row items-center justify-center gap-2 rounded-xl py-2',
        isCompact ? 'min-h-11 px-3.5' : 'min-h-[52px] px-4',
        variantClassName,
        isUnavailable && variant === 'plain' && 'bg-transparent',
        className,
      )}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant="label"
        color={color}
        className={mergeClasses('shrink text-center', !isCompact && 'text-[16px] leading-[21px]')}
      >
        {label}
      </Text>
    </Touchable>
  );
}
