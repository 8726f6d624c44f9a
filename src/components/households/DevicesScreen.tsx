import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { Text } from '@/components/ui/content/Text';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { useDevices, useSignOutOtherDevices } from '@/hooks/households/useDevices';
import { showConfirmation } from '@/stores/useDialogStore';

import { DeviceRow } from './DeviceRow';

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = useDevices();
  const signOut = useSignOutOtherDevices();
  const hasOtherDevices = query.data?.some(({ isCurrent }) => !isCurrent);

  function confirmSignOut(): void {
    showConfirmation({
      title: t('households.devices.signOutOthersTitle'),
      message: t('households.devices.signOutMessage'),
      confirmLabel: t('households.devices.signOut'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => signOut.mutate(),
    });
  }

  return (
    <StackScreen
      title={t('more.devices')}
      footer={
        hasOtherDevices && (
          <Button
            variant="outline"
            icon={LogOut}
            label={t('households.devices.signOutOthers')}
            isLoading={signOut.isPending}
            requiresNetwork
            onPress={confirmSignOut}
          />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={(device) => <DeviceRow device={device} />}
        skeleton={<RowsSkeleton rowCount={2} />}
        // The list always includes the current device.
        empty={null}
        footer={
          query.data && (
            <Text variant="meta" color="muted" className="px-1">
              {t('households.devices.note')}
            </Text>
          )
        }
      />
    </StackScreen>
  );
}
