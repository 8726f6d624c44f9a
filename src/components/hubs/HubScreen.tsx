import KeyRound from 'lucide-react-native/icons/key-round';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { useDeleteSiaAccount, useIssueSiaKey, useSiaAccount } from '@/hooks/hubs/useSiaAccount';
import { useRouteId } from '@/hooks/useRouteId';
import type { SiaStatus } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';

import { HubSettings } from './HubSettings';
import { HubStatusCard } from './HubStatusCard';

function hasValidKey(status: SiaStatus): boolean {
  return status !== 'not_connected' && status !== 'key_revoked';
}

export function HubScreen() {
  const { t } = useTranslation();
  const houseId = useRouteId();
  const query = useSiaAccount(houseId, true);
  const issuance = useIssueSiaKey(houseId);
  const deletion = useDeleteSiaAccount(houseId);
  const title = t('alarms.link.title');

  function renderActionRow(action: 'replace' | 'disconnect', onConfirm: () => void) {
    const confirmation = {
      title: t(`alarms.link.${action}.title`),
      message: t(`alarms.link.${action}.message`),
      confirmLabel: t(`alarms.link.${action}.confirm`),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm,
    };
    return (
      <Row
        icon={action === 'replace' ? KeyRound : Unplug}
        tone={action === 'replace' ? 'neutral' : 'danger'}
        title={t(`alarms.link.${action}.label`)}
        requiresNetwork
        onPress={() => showConfirmation(confirmation)}
      />
    );
  }

  function disconnectHub(): void {
    deletion.mutate(undefined, { onSuccess: issuance.reset });
  }

  return (
    <QueryScreen title={title} query={query}>
      {(link) => (
        <StackScreen
          title={title}
          footer={
            !hasValidKey(link.status) && (
              <Button
                icon={KeyRound}
                label={t(link.account ? 'alarms.link.replace.label' : 'alarms.link.connect')}
                isLoading={issuance.isPending || (issuance.isSuccess && query.isFetching)}
                requiresNetwork
                onPress={() => issuance.mutate()}
              />
            )
          }
        >
          <ScrollContent onRefresh={query.refetch}>
            <HubStatusCard link={link} />
            {hasValidKey(link.status) && (
              <HubSettings link={link} encryptionKey={issuance.data?.key} />
            )}
            <RowGroup>
              {hasValidKey(link.status) && renderActionRow('replace', () => issuance.mutate())}
              {!!link.account && renderActionRow('disconnect', disconnectHub)}
            </RowGroup>
          </ScrollContent>
        </StackScreen>
      )}
    </QueryScreen>
  );
}
