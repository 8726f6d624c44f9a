import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { Notice } from '@/components/ui/states/Notice';
import { getResolutionPath, useDeleteAccount } from '@/hooks/households/useDeleteAccount';
import { useUser } from '@/hooks/useSession';
import { getErrorMessage } from '@/services/i18n';
import { showConfirmation } from '@/stores/useDialogStore';
import { useSessionStore } from '@/stores/useSessionStore';

import { ScreenIntro } from './ScreenIntro';

const EFFECTS = {
  erased: [
    { name: 'profile', icon: UserX },
    { name: 'posts', icon: Newspaper },
    { name: 'passes', icon: CalendarX },
  ],
  kept: [
    { name: 'bills', icon: ReceiptText },
    { name: 'requests', icon: MessageSquare },
  ],
} as const;

const STAFF_EFFECTS = {
  erased: [{ name: 'profile', icon: UserX }],
  kept: [{ name: 'work', icon: Newspaper }],
} as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const hasSeveralMemberships = useSessionStore((state) => state.membershipIds.length > 1);
  const effects = useUser().houseId || hasSeveralMemberships ? EFFECTS : STAFF_EFFECTS;
  const { mutate, reset, isPending, error } = useDeleteAccount();
  // With several memberships, the message names the town, which may not be the selected one's.
  const resolutionPath = hasSeveralMemberships ? undefined : getResolutionPath(error);

  function confirmDeletion(): void {
    showConfirmation({
      title: t('households.deleteAccount.confirmTitle'),
      message: t('households.deleteAccount.confirmMessage'),
      confirmLabel: t('households.deleteAccount.confirm'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => mutate(),
    });
  }

  function openResolution(path: string): void {
    reset();
    router.push(path);
  }

  return (
    <StackScreen
      title={t('more.deleteAccount')}
      footer={
        <>
          <View aria-live="assertive">
            {error && (
              <Notice
                icon={CircleAlert}
                tone="warning"
                message={getErrorMessage(error)}
                onPress={resolutionPath ? () => openResolution(resolutionPath) : undefined}
              />
            )}
          </View>
          <Button
            variant="danger"
            label={t('households.deleteAccount.submit')}
            isLoading={isPending}
            requiresNetwork
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <ScrollContent>
        <ScreenIntro
          icon={Trash}
          tone="danger"
          title={t('households.deleteAccount.heading')}
          message={t('households.deleteAccount.message')}
        />
        {hasSeveralMemberships && (
          <Notice
            icon={CircleAlert}
            tone="warning"
            message={t('accounts.memberships.deletionWarning')}
            onPress={() => router.push('/memberships')}
          />
        )}
        {(['erased', 'kept'] as const).map((group) => (
          <RowGroup key={group} label={t(`households.deleteAccount.${group}`)}>
            {effects[group].map(({ name, icon }) => (
              <Row
                key={name}
                icon={icon}
                title={t(`households.deleteAccount.${name}.title`)}
                meta={t(`households.deleteAccount.${name}.hint`)}
              />
            ))}
          </RowGroup>
        ))}
      </ScrollContent>
    </StackScreen>
  );
}
