import Check from 'lucide-react-native/icons/check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { isRequestOpen } from '@/domain/serviceRequests/deadline';
import { useAssignRequest } from '@/hooks/serviceRequests/useRequestChanges';
import type { RequestDetailResponse } from '@/http/generated/api.schemas';

import { AssigneeSheet } from './AssigneeSheet';
import { CallButton } from './CallButton';
import { CompletionSheet } from './CompletionSheet';

/** The next step of an open request, which is to assign it or to finish it, and the call button. */
export function StaffActions({ request }: { request: RequestDetailResponse }) {
  const { t } = useTranslation();
  const assign = useAssignRequest(request.id);
  const [openSheet, setOpenSheet] = useState<'assignee' | 'completion'>();
  const needsAssignee = !request.assigneeId && !request.parentId;
  const closeSheet = () => setOpenSheet(undefined);
  if (!isRequestOpen(request)) {
    return null;
  }

  return (
    <View className="flex-row items-center gap-2 px-4 pb-3.5">
      <Button
        isCompact
        icon={needsAssignee ? UserRound : Check}
        label={t(`serviceRequests.actions.${needsAssignee ? 'assign' : 'complete'}`)}
        onPress={() => setOpenSheet(needsAssignee ? 'assignee' : 'completion')}
        className="flex-1"
      />
      <CallButton phone={request.contactPhone} />
      {openSheet === 'assignee' && (
        <AssigneeSheet selectedId={request.assigneeId} assign={assign} onClose={closeSheet} />
      )}
      {openSheet === 'completion' && <CompletionSheet request={request} onClose={closeSheet} />}
    </View>
  );
}
