import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui/content/SectionLabel';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { QueryView } from '@/components/ui/states/QueryView';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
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
