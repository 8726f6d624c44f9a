import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { isUnanswered, useAcknowledgeIncident } from '@/hooks/alarms/useIncidents';
import type { SecurityEventResponse } from '@/http/generated/api.schemas';

import { ResolutionSheet } from './ResolutionSheet';

/** Acknowledges an open incident, or resolves an acknowledged one. Render it in a flex row. */
export function GuardActionButton({ incident }: { incident: SecurityEventResponse }) {
  const { t } = useTranslation();
  const acknowledgement = useAcknowledgeIncident(incident.id);
  const [isResolving, setIsResolving] = useState(false);

  if (isUnanswered(incident) && incident.type !== 'offline') {
    return (
      <Button
        label={t('alarms.desk.acknowledge')}
        variant="danger"
        requiresNetwork
        isLoading={acknowledgement.isPending}
        onPress={acknowledgement.mutate}
        className="flex-1"
      />
    );
  }
  return (
    <>
      <Button
        label={t('alarms.desk.resolve')}
        requiresNetwork
        onPress={() => setIsResolving(true)}
        className="flex-1"
      />
      {isResolving && (
        <ResolutionSheet incidentId={incident.id} onClose={() => setIsResolving(false)} />
      )}
    </>
  );
}
