import Ticket from 'lucide-react-native/icons/ticket';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { QueryView } from '@/components/ui/states/QueryView';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { useInvites } from '@/hooks/households/useInvites';
import { type MemberFilter, useMembers } from '@/hooks/households/useMembers';
import { useCalendar } from '@/hooks/useCalendar';
import { formatInviteCode } from '@/utils/inviteCodes';
import { joinMeta } from '@/utils/text';

import { InviteCodeSheet } from './InviteCodeSheet';

export function InviteList({ filter }: { filter: MemberFilter }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const query = useInvites(filter);
  const members = useMembers(filter).data;
  const [selectedId, setSelectedId] = useState<string>();
  const selectedInvite = query.data?.find(
    ({ id, status }) => id === selectedId && status === 'active',
  );

  // Until the members query has data, MemberList renders the query state for both lists.
  if (!members) {
    return null;
  }
  return (
    <QueryView query={query} skeleton={<RowsSkeleton rowCount={1} />}>
      {(invites) => (
        <>
          <RowGroup label={t('households.invites.title')}>
            {invites.map(({ id, code, role, status, expiresAt, usedByName }) => {
              const isActive = status === 'active';
              return (
                <Row
                  key={id}
                  icon={isActive ? Ticket : TicketCheck}
                  tone={isActive ? 'info' : 'neutral'}
                  title={formatInviteCode(code)}
                  titleColor={isActive ? 'foreground' : 'muted'}
                  meta={joinMeta(
                    t(`common.roles.${role}`),
                    isActive
                      ? t('households.invites.validUntil', { date: calendar.formatDate(expiresAt) })
                      : t('households.invites.usedBy', { name: usedByName }),
                  )}
                  onPress={isActive ? () => setSelectedId(id) : undefined}
                />
              );
            })}
          </RowGroup>
          {selectedInvite && (
            <InviteCodeSheet invite={selectedInvite} onClose={() => setSelectedId(undefined)} />
          )}
        </>
      )}
    </QueryView>
  );
}
