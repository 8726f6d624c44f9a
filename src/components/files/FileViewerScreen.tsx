import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/actions/IconButton';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryView } from '@/components/ui/states/QueryView';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';
import { useDownloadedFile } from '@/hooks/files/useDownloadedFile';
import { useRouteId } from '@/hooks/useRouteId';
import { useServices } from '@/hooks/useServices';
import { isImage } from '@/services/attachments';
import { showErrorToast } from '@/services/i18n';

import { ZoomableImage } from './ZoomableImage';

export function FileViewerScreen() {
  const { t } = useTranslation();
  const { PdfView, sharing } = useServices();
  const params = useLocalSearchParams<{ name?: string; mime?: string; storage?: string }>();
  const { name = '', mime = '' } = params;
  const download = useDownloadedFile(useRouteId(), name, params.storage === 'retained');
  const [hasRenderFailed, setHasRenderFailed] = useState(false);
  const localUri = download.data;

  function renderFile(uri: string) {
    if (hasRenderFailed) {
      return (
        <EmptyState
          icon={FileX}
          title={t('files.viewer.failedTitle')}
          message={t('files.viewer.failedMessage')}
        />
      );
    }
    return isImage({ mime }) ? (
      <ZoomableImage uri={uri} label={name} />
    ) : (
      <PdfView uri={uri} onError={() => setHasRenderFailed(true)} />
    );
  }

  return (
    <StackScreen
      title={name}
      action={
        !!localUri && (
          <IconButton
            icon={Share}
            label={t('common.share')}
            onPress={() => sharing.shareFile(localUri, mime).catch(showErrorToast)}
          />
        )
      }
    >
      <View className="flex-1 overflow-hidden">
        <QueryView query={download} skeleton={<SkeletonBlock className="mx-4 h-96 rounded-2xl" />}>
          {renderFile}
        </QueryView>
      </View>
    </StackScreen>
  );
}
