import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { usePushProblem, useSendTestAlarm } from '@/hooks/notifications/usePushStatus';
import { useServices } from '@/hooks/useServices';

import { PushNotice } from './PushNotice';

interface TestCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children: ReactNode;
}

function TestCard({ icon, title, message, children }: TestCardProps) {
  return (
    <RowGroup>
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <IconTile icon={icon} />
          <Text role="heading" variant="heading" className="flex-1">
            {title}
          </Text>
        </View>
        <Text color="muted">{message}</Text>
        {children}
      </View>
    </RowGroup>
  );
}

export function SirenTestScreen() {
  const { t } = useTranslation();
  const { deviceControl, push } = useServices();
  const problem = usePushProblem();
  const testAlarm = useSendTestAlarm();
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => (isPlaying ? deviceControl.startSiren() : undefined), [deviceControl, isPlaying]);

  return (
    <StackScreen title={t('notifications.sirenTest.title')}>
      <ScrollContent>
        <PushNotice />
        <TestCard
          icon={Lock}
          title={t('notifications.sirenTest.locked.title')}
          message={t(`notifications.sirenTest.locked.${push.platform}`)}
        >
          <Button
            label={t('notifications.sirenTest.send')}
            isLoading={testAlarm.isPending}
            isDisabled={!!problem}
            requiresNetwork
            onPress={() => testAlarm.mutate()}
          />
        </TestCard>
        <TestCard
          icon={Volume2}
          title={t('notifications.sirenTest.open.title')}
          message={t('notifications.sirenTest.open.message')}
        >
          <Button
            variant="secondary"
            label={t(`notifications.sirenTest.${isPlaying ? 'stop' : 'play'}`)}
            onPress={() => setIsPlaying(!isPlaying)}
          />
        </TestCard>
      </ScrollContent>
    </StackScreen>
  );
}
