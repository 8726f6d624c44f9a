import type { UseMutationResult } from '@tanstack/react-query';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/content/Avatar';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { QueryView } from '@/components/ui/states/QueryView';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { Spinner } from '@/components/ui/states/Spinner';
import { useAssignees } from '@/hooks/serviceRequests/useRequests';
import { useUser } from '@/hooks/useSession';

interface AssigneeSheetProps<Result> {
  selectedId: string | null;
  /** Assigns the request or order. */
  assign: UseMutationResult<Result, Error, string | null>;
  onClose: () => void;
}

export function AssigneeSheet<Result>({ selectedId, assign, onClose }: AssigneeSheetProps<Result>) {
  const { t } = useTranslation();
  const user = useUser();
  const assigneesQuery = useAssignees();

  function getChoiceProps(assigneeId: string | null) {
    return {
      isSelected: assigneeId === selectedId,
      trailing: assign.isPending && assign.variables === assigneeId ? <Spinner /> : undefined,
      requiresNetwork: true,
      onPress: () => assign.mutate(assigneeId, { onSuccess: onClose }),
    };
  }

  return (
    <Sheet title={t('serviceRequests.assignee')} requiresNetwork onClose={onClose}>
      <QueryView query={assigneesQuery} skeleton={<RowsSkeleton rowCount={2} />}>
        {(assignees) => (
          <RowGroup>
            {assignees.map(({ id, displayName, role }) => (
              <Row
                key={id}
                title={displayName}
                meta={id === user.id ? t('serviceRequests.you') : t(`common.roles.${role}`)}
                leading={<Avatar name={displayName} />}
                {...getChoiceProps(id)}
              />
            ))}
            <Row
              title={t('serviceRequests.unassigned')}
              icon={UserRoundX}
              {...getChoiceProps(null)}
            />
          </RowGroup>
        )}
      </QueryView>
    </Sheet>
  );
}
