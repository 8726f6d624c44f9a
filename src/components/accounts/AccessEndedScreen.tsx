import { router } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenIntro } from '@/components/households/ScreenIntro';
import { Button } from '@/components/ui/actions/Button';
import { Text } from '@/components/ui/content/Text';
import { useSessionStore } from '@/stores/useSessionStore';

function dismissMessage(): void {
  useSessionStore.setState({ accessEndedMessage: null });
}

/** Says why the server signed the phone out, when the account's last membership has ended. */
export function AccessEndedScreen({ message }: { message: string }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background px-4"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom + 8 }}
    >
      <ScrollView contentContainerClassName="grow justify-center gap-2 py-4">
        <ScreenIntro icon={DoorClosed} title={t('accounts.accessEnded.title')} message={message} />
        <Text variant="meta" color="muted" className="px-4 text-center">
          {t('accounts.accessEnded.hint')}
        </Text>
      </ScrollView>
      <Button
        label={t('accounts.accessEnded.join')}
        onPress={() => {
          dismissMessage();
          router.push('/sign-in');
        }}
      />
      <Button
        isCompact
        variant="plain"
        label={t('common.close')}
        onPress={dismissMessage}
        className="mt-2"
      />
    </View>
  );
}
