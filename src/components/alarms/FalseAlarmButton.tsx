import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { useReportFalseAlarm } from '@/hooks/alarms/useIncidents';

import { confirmFalseAlarm } from './confirmFalseAlarm';

export function FalseAlarmButton({ incidentId }: { incidentId: string }) {
  const { t } = useTranslation();
  const report = useReportFalseAlarm(incidentId);

  return (
    <Button
      label={t('alarms.falseAlarm.action')}
      variant="outline"
      isCompact
      requiresNetwork
      isLoading={report.isPending}
      onPress={() => confirmFalseAlarm({ requiresNetwork: true, onConfirm: report.mutate })}
    />
  );
}
