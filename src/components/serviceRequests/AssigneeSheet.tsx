import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/content/Avatar';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { QueryView } from '@/components/ui/states/QueryView';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { Spinner } from '@/components/ui/states/Spinner';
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
