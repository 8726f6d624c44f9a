import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { type MemberFilter, useMembers } from '@/hooks/households/useMembers';

import { MemberRow } from './MemberRow';

export function MemberList({ label, filter }: { label: string; filter: MemberFilter }) {
  const { t } = useTranslation();
  const query = useMembers(filter);
  return (
    <>
      <SectionLabel label={label} />
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={2} />}>
        {(members) => (
          <RowGroup>
            {members.length === 0 && (
              <Row
                icon={Users}
                title={t('households.members.emptyTitle')}
                meta={t('households.members.emptyMessage')}
              />
            )}
            {members.map((member) => (
              <MemberRow key={member.id} member={member} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}
