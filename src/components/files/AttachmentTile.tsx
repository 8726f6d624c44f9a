import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { type Attachment, isImage } from '@/services/attachments';

import { FileImage } from './FileImage';
import { UploadProgress } from './UploadProgress';

interface AttachmentTileProps {
  attachment: Attachment;
  onRemove: () => void;
}

export function AttachmentTile({ attachment, onRemove }: AttachmentTileProps) {
  const { t } = useTranslation();
  return (
    <View className="size-[88px] justify-end gap-1 overflow-hidden rounded-xl border border-border bg-inset p-2">
      {isImage(attachment) ? (
        <FileImage file={attachment} />
      ) : (
        <>
          <Icon icon={FileText} />
          <Text variant="caption" numberOfLines={2}>
            {attachment.name}
          </Text>
        </>
      )}
      <UploadProgress attachmentId={attachment.id} />
      <Touchable
        aria-label={t('files.remove', { name: attachment.name })}
        onPress={onRemove}
        className="absolute right-0 top-0 size-11 items-end p-1"
      >
        <View className="size-6 items-center justify-center rounded-full bg-scrim">
          <Icon icon={X} size={14} color="white" strokeWidth={2.5} />
        </View>
      </Touchable>
    </View>
  );
}
