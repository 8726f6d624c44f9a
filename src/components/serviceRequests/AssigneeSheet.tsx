import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { useAssignRequest, useManagers } from '@/hooks/serviceRequests/useRequests';
import { useUser } from '@/hooks/useSession';
import type { RequestResponse } from '@/http/generated/api.schemas';

interface AssigneeSheetProps {
  request: RequestResponse;
  onClose: () => void;
}

export function AssigneeSheet({ request, onClose }: AssigneeSheetProps) {
  const { t } = useTranslation();
  const user = useUser();
  const managersQuery = useManagers();
  const assign = useAssignRequest(request.id);

  function getChoiceProps(assigneeId: string | null) {
    return {
      isSelected: assigneeId === request.assigneeId,
      trailing: assign.isPending && assign.variables === assigneeId ? <Spinner /> : undefined,
      requiresNetwork: true,
      onPress: () => assign.mutate(assigneeId, { onSuccess: onClose }),
    };
  }

  return (
    <Sheet title={t('serviceRequests.assignee')} requiresNetwork onClose={onClose}>
      <QueryView query={managersQuery} skeleton={<RowsSkeleton rowCount={2} />}>
        {(managers) => (
          <RowGroup>
            {managers.map(({ id, displayName }) => (
              <Row
                key={id}
                title={displayName}
                meta={id === user.id ? t('serviceRequests.you') : null}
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
