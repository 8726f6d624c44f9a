import { i18n } from '@/services/i18n';
import { type Confirmation, showConfirmation } from '@/stores/useDialogStore';

export function confirmFalseAlarm(
  options: Pick<Confirmation, 'onConfirm' | 'requiresNetwork'>,
): void {
  showConfirmation({
    title: i18n.t('alarms.falseAlarm.title'),
    message: i18n.t('alarms.falseAlarm.message'),
    confirmLabel: i18n.t('alarms.falseAlarm.confirm'),
    ...options,
  });
}
