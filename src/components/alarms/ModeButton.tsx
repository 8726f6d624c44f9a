import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Spinner } from '@/components/ui/states/Spinner';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { CommandMode } from '@/http/generated/api.schemas';
import { mergeClasses } from '@/utils/classNames';

const ICONS = { armed: Lock, night: Moon, disarmed: LockOpen };

interface ModeButtonProps {
  mode: CommandMode;
  isCurrent: boolean;
  isSending: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ModeButton({ mode, isCurrent, isSending, isDisabled, onPress }: ModeButtonProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const label = t(`alarms.commands.${mode}`);
  const idleColor = isDisabled ? 'muted' : 'foreground';
  const color = isCurrent ? 'background' : idleColor;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isSending}
      disabled={isDisabled}
      onPress={onPress}
      className={mergeClasses(
        'min-h-16 items-center justify-center gap-1 rounded-xl py-2',
        isNarrow ? 'min-w-[28%] grow px-2' : 'flex-1',
        isCurrent ? 'bg-foreground' : 'bg-inset',
      )}
    >
      {isSending ? <Spinner color="foreground" /> : <Icon icon={ICONS[mode]} color={color} />}
      <Text
        variant="label"
        color={color}

        className="text-[14px] leading-[20px]"
      >
        {label}
      </Text>
    </Touchable>
  );
}
