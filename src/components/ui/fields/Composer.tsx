import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/actions/IconButton';
import { Text } from '@/components/ui/content/Text';
import { countCharacters } from '@/utils/text';

import { Input } from './Input';

interface ComposerProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  lengthLimit: number;
  canSend: boolean;
  isSending?: boolean;
  onSend: () => void;
  /** An IconButton before the input. */
  leading?: ReactNode;
}

/** The message input in the footer of a StackScreen with `isChat`. It grows with its text. */
export function Composer({
  label,
  text,
  onChangeText,
  lengthLimit,
  canSend,
  isSending,
  onSend,
  leading,
}: ComposerProps) {
  const { t } = useTranslation();
  const isTooLong = countCharacters(text.trim()) > lengthLimit;
  return (
    <>
      {isTooLong && (
        <Text variant="meta" color="danger">
          {t('common.validation.tooLong', { limit: lengthLimit })}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        {leading}
        <Input
          multiline
          aria-label={label}
          placeholder={label}
          value={text}
          onChangeText={onChangeText}
          hasError={isTooLong}
          className="max-h-32 min-h-11 flex-1 rounded-[22px] py-2.5"
        />
        <IconButton
          icon={ArrowUp}
          label={t('common.send')}
          variant="primary"
          isDisabled={!canSend || isTooLong}
          isLoading={isSending}
          onPress={onSend}
        />
      </View>
    </>
  );
}
