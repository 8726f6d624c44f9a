import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { useMembershipActivity, useMemberships } from '@/hooks/accounts/useMemberships';
import { useUser } from '@/hooks/useSession';
import { formatMembership } from '@/services/memberships';
import { joinMeta } from '@/utils/text';

import { MembershipSheet } from './MembershipSheet';
import { ROLE_ICONS } from './MembershipTile';

/** Names the selected membership above a tab's title, with a dot if something waits in another. */
export function MembershipSwitcher() {
  const { t } = useTranslation();
  const user = useUser();
  const getActivity = useMembershipActivity();
  const [isOpen, setIsOpen] = useState(false);
  const isAnotherWaiting = useMemberships()
    .filter(({ id }) => id !== user.id)
    .map(({ id }) => getActivity(id))
    .some(({ unreadCount, unsentCount }) => unreadCount + unsentCount > 0);

  return (
    <>
      <Touchable
        aria-label={joinMeta(
          t('accounts.memberships.switch'),
          formatMembership(user),
          isAnotherWaiting && t('accounts.memberships.waitingElsewhere'),
        )}
        onPress={() => setIsOpen(true)}
        className="min-h-11 max-w-full justify-center self-start"
      >
        <View className="flex-row items-center gap-1.5 rounded-full bg-inset py-1.5 pl-3 pr-2.5">
          <Icon icon={ROLE_ICONS[user.role]} size={15} />
          <Text variant="meta" numberOfLines={1} className="shrink font-semibold">
            {formatMembership(user)}
          </Text>
          <Icon icon={ChevronDown} size={16} color="muted" />
          {isAnotherWaiting && (
            <View className="absolute -right-0.5 -top-0.5 size-3 rounded-full border-2 border-background bg-accent" />
          )}
        </View>
      </Touchable>
      {isOpen && <MembershipSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
