import { useLocalSearchParams } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { ScreenIntro } from '@/components/households/ScreenIntro';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useAddMembershipForm } from '@/hooks/accounts/useMemberships';

import { InviteCodeField } from './InviteCodeField';

/** An invite link fills in `code`. Joining shows the town the user's contacts, so it takes a tap. */
export function AddMembershipScreen() {
  const { t } = useTranslation();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const form = useAddMembershipForm(String(code));
  return (
    <FormScreen
      form={form}
      title={t('accounts.memberships.add')}
      submitLabel={t('accounts.memberships.join')}
    >
      <ScreenIntro
        icon={Ticket}
        tone="info"
        title={t('accounts.memberships.addHeading')}
        message={t('accounts.memberships.addMessage')}
      />
      <InviteCodeField control={form.control} name="inviteCode" />
    </FormScreen>
  );
}
