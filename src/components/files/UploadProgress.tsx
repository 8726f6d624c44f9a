import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { useUploadStore } from '@/stores/useUploadStore';

/** Covers its parent with the percentage while the attachment uploads. */
export function UploadProgress({ attachmentId }: { attachmentId: string }) {
  const { t } = useTranslation();
  const upload = useUploadStore((uploads) => uploads[attachmentId]);
  if (!upload || upload.fileId) {
    return null;
  }
  const percent = Math.round(upload.progress * 100);
  return (
    <View
      role="progressbar"
      aria-label={t('files.uploading')}
      aria-valuenow={percent}
      className="absolute inset-0 items-center justify-center bg-scrim"
    >
      <Text variant="label" color="white">
        {percent}%
      </Text>
    </View>
  );
}
