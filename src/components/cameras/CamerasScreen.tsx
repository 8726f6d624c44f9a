import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { useIsManager } from '@/hooks/useSession';

import { CameraGrid } from './CameraGrid';

export function CamerasScreen() {
  const { t } = useTranslation();
  const isManager = useIsManager();
  return (
    <StackScreen
      title={t('cameras.title')}
      action={
        isManager && (
          <IconButton
            icon={Plus}
            label={t('cameras.add')}
            requiresNetwork
            onPress={() => router.push('/cameras/new')}
          />
        )
      }
    >
      <CameraGrid />
    </StackScreen>
  );
}
