import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/actions/Button';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import type { Tone } from '@/constants/theme';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps | false;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <>
      {/* Takes only free space, so the message stays in view below a tall header. */}
      <View className="max-h-20 min-h-4 grow" />
      <View className="items-center px-6 pb-8">
        <IconTile icon={icon} tone={tone} isLarge />
        <Text role="heading" variant="heading" className="mt-4 text-center">
          {title}
        </Text>
        <Text color="muted" className="mt-1.5 text-center">
          {message}
        </Text>
        {action && <Button {...action} className="mt-5 px-5" />}
      </View>
    </>
  );
}
