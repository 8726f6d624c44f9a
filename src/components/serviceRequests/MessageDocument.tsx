import type { TFunction } from 'i18next';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UploadProgress } from '@/components/files/UploadProgress';
import { Touchable } from '@/components/ui/actions/Touchable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { type Attachment, isLocalAttachment } from '@/services/attachments';
import { openFileViewer } from '@/services/fileViewer';
import { joinMeta } from '@/utils/text';

function formatFileSize(t: TFunction, byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1024
    ? t('serviceRequests.chat.kilobytes', { size: kilobytes })
    : t('serviceRequests.chat.megabytes', { size: Math.round(kilobytes / 1024) });
}

export function MessageDocument({ document }: { document: Attachment }) {
  const { t } = useTranslation();
  return (
    <Touchable
      disabled={isLocalAttachment(document)}
      onPress={isLocalAttachment(document) ? undefined : () => openFileViewer(document)}
      className="min-h-12 flex-row items-center gap-3 overflow-hidden rounded-xl bg-inset px-3 py-2"
    >
      <Icon icon={FileText} size={22} />
      <View className="flex-1">
        <Text variant="meta" numberOfLines={2} className="font-semibold">
          {document.name}
        </Text>
        <Text variant="meta" color="muted" className="text-[12px] leading-[16px]">
          {joinMeta('PDF', formatFileSize(t, document.size))}
        </Text>
      </View>
      <UploadProgress attachmentId={document.id} />
    </Touchable>
  );
}
