import CarFront from 'lucide-react-native/icons/car-front';
import Drill from 'lucide-react-native/icons/drill';
import { View } from 'react-native';

import { FileImage } from '@/components/files/FileImage';
import { Icon } from '@/components/ui/content/Icon';
import type { FileResponse, SharedItemKind } from '@/http/generated/api.schemas';
import { mergeClasses } from '@/utils/classNames';

const KIND_ICONS = { car: CarFront, tool: Drill };

interface ItemPhotoProps {
  photo: FileResponse | null;
  kind: SharedItemKind;
  isFullSize?: boolean;
  /** Sets the size; by default that of a row's thumbnail. */
  className?: string;
}

/** The item's photo, over the icon of its kind. */
export function ItemPhoto({ photo, kind, isFullSize, className = 'size-16' }: ItemPhotoProps) {
  return (
    <View
      aria-hidden
      className={mergeClasses(
        'items-center justify-center overflow-hidden rounded-xl bg-inset',
        className,
      )}
    >
      <Icon icon={KIND_ICONS[kind]} size={isFullSize ? 56 : 28} color="muted" strokeWidth={1.5} />
      {photo && <FileImage file={photo} isFullSize={isFullSize} />}
    </View>
  );
}
