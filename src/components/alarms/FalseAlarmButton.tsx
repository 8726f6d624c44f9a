import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { useReportFalseAlarm } from '@/hooks/alarms/useIncidents';
import { showConfirmation } from '@/stores/useDialogStore';

export function FalseAlarmButton({ incidentId }: { incidentId: string }) {
  const { t } = useTranslation();
  const report = useReportFalseAlarm(incidentId);

  function confirmReport(): void {
    showConfirmation({
      title: t('alarms.falseAlarm.title'),
      message: t('alarms.falseAlarm.message'),
      confirmLabel: t('alarms.falseAlarm.confirm'),
      requiresNetwork: true,
      onConfirm: report.mutate,
    });
  }

  return (
    <Button
      label={t('alarms.falseAlarm.action')}
      variant="outline"
      isCompact
      requiresNetwork
      isLoading={report.isPending}
      onPress={confirmReport}
    />
  );
}
