import { randomUUID } from 'expo-crypto';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@/constants/limits';
import { useServices } from '@/hooks/useServices';
import type { LocalAttachment } from '@/services/attachments';
import { type LocalFile, PermissionDeniedError } from '@/services/types';
import { showConfirmation, showMenu } from '@/stores/useDialogStore';
import { showToast } from '@/stores/useToastStore';

interface AttachmentPickerOptions {
  remainingCount: number;
  allowsPdf?: boolean;
  onPick: (attachments: LocalAttachment[]) => void;
}

/** Returns a function that opens the camera, gallery and PDF choices. */
export function useAttachmentPicker({
  remainingCount,
  allowsPdf = false,
  onPick,
}: AttachmentPickerOptions): () => void {
  const { t } = useTranslation();
  const { files } = useServices();

  function acceptFiles(pickedFiles: LocalFile[]): void {
    const oversizedFile = pickedFiles.find((file) => file.size > MAX_FILE_BYTES);
    if (oversizedFile) {
      showToast(
        t('files.tooLarge', { name: oversizedFile.name, limit: MAX_FILE_MEGABYTES }),
        'error',
      );
    }
    const acceptedFiles = pickedFiles.filter((file) => file.size <= MAX_FILE_BYTES);
    onPick(acceptedFiles.slice(0, remainingCount).map((file) => ({ ...file, id: randomUUID() })));
  }

  function showError(error: unknown): void {
    if (error instanceof PermissionDeniedError) {
      showConfirmation({
        title: t('files.cameraDenied.title'),
        message: t('files.cameraDenied.message'),
        confirmLabel: t('common.openSettings'),
        onConfirm: () => void Linking.openSettings(),
      });
    } else {
      showToast(t('files.pickFailed'), 'error');
    }
  }

  function runPicker(pickFiles: () => Promise<LocalFile[]>): void {
    pickFiles().then(acceptFiles, showError);
  }

  return () => {
    if (remainingCount <= 0) {
      showToast(t('files.limitReached'), 'info');
      return;
    }
    showMenu(t('files.attach'), [
      { label: t('files.takePhoto'), icon: Camera, onPress: () => runPicker(files.takePhoto) },
      {
        label: t('files.choosePhotos'),
        icon: Images,
        onPress: () => runPicker(() => files.pickPhotos(remainingCount)),
      },
      allowsPdf && {
        label: t('files.choosePdf'),
        icon: FileText,
        onPress: () => runPicker(() => files.pickDocument(['application/pdf'])),
      },
    ]);
  };
}
