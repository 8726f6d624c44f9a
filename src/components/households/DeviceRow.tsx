import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { Row } from '@/components/ui/lists/Row';
import { useSignOutDevice } from '@/hooks/households/useDevices';
import { useCalendar } from '@/hooks/useCalendar';
import type { SessionResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';
import { joinMeta } from '@/utils/text';

export function DeviceRow({ device }: { device: SessionResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const signOut = useSignOutDevice(device.id);
  const name = device.deviceName ?? t('households.devices.unnamed');

  function confirmSignOut(): void {
    showConfirmation({
      title: t('households.devices.signOutTitle', { name }),
      message: t('households.devices.signOutMessage'),
      confirmLabel: t('households.devices.signOut'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => signOut.mutate(),
    });
  }

  if (device.isCurrent) {
    return (
      <Row
        icon={Smartphone}
        tone="success"
        title={name}
        titleLines={2}
        meta={t('households.devices.current')}
        metaColor="success"
      />
    );
  }
  return (
    <Row
      icon={Smartphone}
      title={name}
      titleLines={2}
      meta={joinMeta(t('households.devices.lastUsed'), calendar.formatDay(device.lastUsedAt))}
      trailing={
        <IconButton
          icon={LogOut}
          label={t('households.devices.signOutDevice', { name })}
          isLoading={signOut.isPending}
          requiresNetwork
          onPress={confirmSignOut}
        />
      }
    />
  );
}
