import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { Text } from '@/components/ui/content/Text';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { QueryView } from '@/components/ui/states/QueryView';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { useMembershipsQuery } from '@/hooks/accounts/useMemberships';
import { invalidateResources } from '@/http/queryClient';

import { MembershipRow } from './MembershipRow';

export function MembershipsScreen() {
  const { t } = useTranslation();
  const query = useMembershipsQuery();
  return (
    <StackScreen
      title={t('accounts.memberships.title')}
      footer={
        <Button
          icon={Plus}
          label={t('accounts.memberships.add')}
          onPress={() => router.push('/memberships/new')}
        />
      }
    >
      <ScrollContent onRefresh={() => invalidateResources(['profile'])}>
        <QueryView query={query} skeleton={<RowsSkeleton rowCount={2} />}>
          {(memberships) => (
            <>
              <RowGroup>
                {memberships.map((membership) => (
                  <MembershipRow key={membership.id} membership={membership} />
                ))}
              </RowGroup>
              <Text variant="meta" color="muted" className="px-1">
                {t('accounts.memberships.hint')}
              </Text>
            </>
          )}
        </QueryView>
      </ScrollContent>
    </StackScreen>
  );
}
