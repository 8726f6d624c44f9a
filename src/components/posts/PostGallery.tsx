import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileImage } from '@/components/files/FileImage';
import { Touchable } from '@/components/ui/actions/Touchable';
import { Badge } from '@/components/ui/content/Badge';
import { ThemeScope } from '@/components/ui/screens/ThemeScope';
import { useServices } from '@/hooks/useServices';
import type { FileResponse } from '@/http/generated/api.schemas';
import { openFileViewer } from '@/services/fileViewer';

export function PostGallery({ images }: { images: FileResponse[] }) {
  const { t } = useTranslation();
  const { Pager } = useServices();
  const [currentIndex, setCurrentIndex] = useState(0);

  return (
    <View className="aspect-[3/2] overflow-hidden rounded-2xl bg-inset">
      <Pager onIndexChange={setCurrentIndex}>
        {images.map((image, index) => (
          <Touchable
            key={image.id}
            aria-label={t('posts.photoOf', { index: index + 1, total: images.length })}
            onPress={() => openFileViewer(image)}
            className="size-full"
          >
            <FileImage file={image} />
          </Touchable>
        ))}
      </Pager>
      {images.length > 1 && (
        <ThemeScope scheme="dark" pointerEvents="none" className="absolute right-3 top-3">
          <Badge label={`${currentIndex + 1} / ${images.length}`} />
        </ThemeScope>
      )}
    </View>
  );
}
