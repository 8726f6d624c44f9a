import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { type Attachment, isImage } from '@/services/attachments';
import { mergeClasses } from '@/utils/classNames';

import { IconLabel } from './IconLabel';
import { MessageDocument } from './MessageDocument';
import { MessagePhoto } from './MessagePhoto';

interface MessageBubbleProps {
  text: string;
  attachments: Attachment[];
  isOwn: boolean;
  isInternal?: boolean;
  /** The line under the bubble: the author and time, or the delivery state. */
  children?: ReactNode;
}

export function MessageBubble({
  text,
  attachments,
  isOwn,
  isInternal,
  children,
}: MessageBubbleProps) {
  const { t } = useTranslation();
  const photos = attachments.filter(isImage);
  const documents = attachments.filter((attachment) => !isImage(attachment));

  return (
    <View
      className={mergeClasses('gap-1.5 pt-2.5', isOwn ? 'items-end pl-12' : 'items-start pr-12')}
    >
      {isInternal && (
        <IconLabel icon={EyeOff} color="warning" label={t('serviceRequests.chat.note')} />
      )}
      {photos.length > 0 && (
        <View className={mergeClasses('flex-row flex-wrap gap-1.5', isOwn && 'justify-end')}>
          {photos.map((photo) => (
            <MessagePhoto key={photo.id} photo={photo} isLarge={photos.length === 1} />
          ))}
        </View>
      )}
      {(!!text || documents.length > 0) && (
        <View
          className={mergeClasses(
            'max-w-full gap-2 rounded-2xl px-3.5 py-2.5',
            isOwn ? 'rounded-br bg-foreground' : 'rounded-bl border border-border bg-surface',
            isInternal && 'border border-dashed border-warning bg-warning-tint',
            documents.length > 0 && 'w-full pb-3.5',
            !text && 'pt-3.5',
          )}
        >
          {!!text && (
            <Text selectable color={isOwn && !isInternal ? 'background' : 'foreground'}>
              {text}
            </Text>
          )}
          {documents.map((document) => (
            <MessageDocument key={document.id} document={document} />
          ))}
        </View>
      )}
      {children}
    </View>
  );
}
