import { FileImage } from '@/components/files/FileImage';
import { UploadProgress } from '@/components/files/UploadProgress';
import { Touchable } from '@/components/ui/actions/Touchable';
import { type Attachment, isLocalAttachment } from '@/services/attachments';
import { openFileViewer } from '@/services/fileViewer';
import { mergeClasses } from '@/utils/classNames';

export function MessagePhoto({ photo, isLarge }: { photo: Attachment; isLarge: boolean }) {
  return (
    <Touchable
      aria-label={photo.name}
      disabled={isLocalAttachment(photo)}
      onPress={isLocalAttachment(photo) ? undefined : () => openFileViewer(photo)}
      className={mergeClasses(
        'overflow-hidden rounded-2xl bg-inset',
        isLarge ? 'h-36 w-56' : 'size-28',
      )}
    >
      <FileImage file={photo} />
      <UploadProgress attachmentId={photo.id} />
    </Touchable>
  );
}
