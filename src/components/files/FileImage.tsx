import { Image, type ImageContentFit } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { type Attachment, getFileSource, isLocalAttachment } from '@/services/attachments';

interface FileImageProps {
  file: Attachment;
  isFullSize?: boolean;
  contentFit?: ImageContentFit;
}

/** Fills its parent with a picked or uploaded photo, by default its thumbnail. */
export function FileImage({ file, isFullSize = false, contentFit = 'cover' }: FileImageProps) {
  const localUri = isLocalAttachment(file) ? file.uri : undefined;
  const source = useMemo(
    () => (localUri ? { uri: localUri } : getFileSource(file.id, { thumbnail: !isFullSize })),
    [localUri, file.id, isFullSize],
  );
  return (
    <Image
      source={source}
      accessibilityLabel=""
      recyclingKey={file.id}
      contentFit={contentFit}
      transition={200}
      style={StyleSheet.absoluteFill}
    />
  );
}
