import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { requestHouseholdChoice } from '@/hooks/households/householdChoices';
import { useCreateInvite } from '@/hooks/households/useInvites';
import type { HouseDetailResponse, InviteCreate, Role } from '@/http/generated/api.schemas';
import { showMenu } from '@/stores/useDialogStore';

import { InviteCodeSheet } from './InviteCodeSheet';
import { TenantInviteSheet } from './TenantInviteSheet';

interface InviteButtonProps {
  label: string;
  /** With more than one role, a menu asks which. */
  roles: [Role, ...Role[]];
  /** Omitted for staff. */
  houseId?: string;
  /** For a manager, who is asked first whether a vacated house gets its household back. */
  house?: Partial<HouseDetailResponse>;
}

/** Issues an invite and shows its code. */
export function InviteButton({ label, roles, houseId, house }: InviteButtonProps) {
  const { t } = useTranslation();
  const { mutate, reset, isPending, data: invite } = useCreateInvite(houseId);
  const [isChoosingEndDate, setIsChoosingEndDate] = useState(false);

  async function issueInvite(fields: Pick<InviteCreate, 'role' | 'endDate'>): Promise<void> {
    const choice = await requestHouseholdChoice(house);
    if (choice) {
      mutate({ ...fields, ...choice });
    }
  }

  function inviteTenant(endDate: string): void {
    setIsChoosingEndDate(false);
    void issueInvite({ role: 'resident', endDate });
  }

  function chooseRole(): void {
    if (roles.length === 1) {
      void issueInvite({ role: roles[0] });
    } else {
      showMenu(
        t('households.invites.chooseRole'),
        roles.map((role) => ({
          label: t(`common.roles.${role}`),
          requiresNetwork: true,
          onPress: () => void issueInvite({ role }),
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
