import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { Notice } from '@/components/ui/states/Notice';
import { useSetFacilityActive } from '@/hooks/bookings/useFacilities';
import type { FacilityResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';

export function FacilityAvailability({ facility }: { facility: FacilityResponse }) {
  const { t } = useTranslation();
  const setActive = useSetFacilityActive(facility.id);

  function confirmDeactivation(): void {
    showConfirmation({
      title: t('bookings.facilities.deactivateTitle'),
      message: t('bookings.facilities.deactivateMessage'),
      confirmLabel: t('bookings.facilities.deactivate'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => setActive.mutate(false),
    });
  }

  return (
    <>
      {!facility.active && (
        <Notice icon={EyeOff} tone="warning" message={t('bookings.facilities.inactiveNotice')} />
      )}
      <Button
        label={t(`bookings.facilities.${facility.active ? 'deactivate' : 'activate'}`)}
        variant="outline"
        isLoading={setActive.isPending}
        requiresNetwork
        onPress={facility.active ? confirmDeactivation : () => setActive.mutate(true)}
      />
    </>
  );
}
