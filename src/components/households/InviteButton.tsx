import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { useCreateInvite } from '@/hooks/households/useInvites';
import type { Role } from '@/http/generated/api.schemas';
import { showMenu } from '@/stores/useDialogStore';

import { InviteCodeSheet } from './InviteCodeSheet';
import { TenantInviteSheet } from './TenantInviteSheet';

interface InviteButtonProps {
  label: string;
  /** With more than one role, a menu asks which. */
  roles: [Role, ...Role[]];
  /** Omitted for staff. */
  houseId?: string;
}

/** Issues an invite and shows its code. */
export function InviteButton({ label, roles, houseId }: InviteButtonProps) {
  const { t } = useTranslation();
  const { mutate, reset, isPending, data: invite } = useCreateInvite(houseId);
  const [isChoosingEndDate, setIsChoosingEndDate] = useState(false);

  function inviteTenant(endDate: string): void {
    setIsChoosingEndDate(false);
    mutate({ role: 'resident', endDate });
  }

  function chooseRole(): void {
    if (roles.length === 1) {
      mutate({ role: roles[0] });
    } else {
      showMenu(
        t('households.invites.chooseRole'),
        roles.map((role) => ({
          label: t(`common.roles.${role}`),
          requiresNetwork: true,
          onPress: () => mutate({ role }),
        })),
      );
    }
  }

  return (
    <>
      <Button
        icon={UserPlus}
        label={label}
        isLoading={isPending}
        requiresNetwork
        onPress={chooseRole}
      />
      {roles.includes('resident') && (
        <Button
          isCompact
          variant="plain"
          icon={CalendarClock}
          label={t('accounts.tenant.invite')}
          isDisabled={isPending}
          requiresNetwork
          onPress={() => setIsChoosingEndDate(true)}
        />
      )}
      {isChoosingEndDate && (
        <TenantInviteSheet onSubmit={inviteTenant} onClose={() => setIsChoosingEndDate(false)} />
      )}
      {invite && <InviteCodeSheet invite={invite} onClose={reset} />}
    </>
  );
}
