import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Notice } from '@/components/ui/states/Notice';
import { usePushProblem, useRegisterPushToken } from '@/hooks/notifications/usePushStatus';
import { useUser } from '@/hooks/useSession';

/** Says why a push cannot reach this phone. A press mends it where the user can. */
export function PushNotice({ className }: { className?: string }) {
  const { t } = useTranslation();
  const isGuard = useUser().role === 'guard';
  const problem = usePushProblem();
  const { mutate: registerToken } = useRegisterPushToken();
  if (!problem) {
    return null;
  }
  const actions = {
    noGateway: undefined,
    refused: () => void Linking.openSettings(),
    noToken: () => registerToken(),
  };
  return (
    <View className={className}>
      <Notice
        icon={BellOff}
        tone={isGuard ? 'danger' : 'warning'}
        title={t(`notifications.${problem}.title`)}
        message={t(`notifications.${problem}.message`)}
        onPress={actions[problem]}
      />
    </View>
  );
}
