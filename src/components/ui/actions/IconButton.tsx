import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { Spinner } from '@/components/ui/states/Spinner';
import { useIsOffline } from '@/stores/useConnectionStore';
import { mergeClasses } from '@/utils/classNames';

import { Touchable } from './Touchable';

const VARIANT_CLASSES = {
  primary: 'bg-foreground',
  secondary: 'bg-inset',
  plain: 'bg-transparent',
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  hasDot?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  requiresNetwork?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  hasDot,
  isLoading,
  isDisabled,
  requiresNetwork,
  className,
}: IconButtonProps) {
  const isUnavailable = (useIsOffline() && !!requiresNetwork) || !!isDisabled;
  const color = variant === 'primary' ? 'background' : 'foreground';
  return (
    <Touchable
      aria-label={label}
      disabled={isUnavailable || isLoading}
      onPress={() => onPress()}
      className={mergeClasses(
        'size-11 items-center justify-center rounded-full',
        VARIANT_CLASSES[variant],
        isUnavailable && 'opacity-40',
        className,
      )}
    >
      {isLoading ? <Spinner color={color} /> : <Icon icon={icon} color={color} />}
      {hasDot && (
        <View className="absolute right-2 top-2 size-3 rounded-full border-2 border-inset bg-accent" />
      )}
    </Touchable>
  );
}
