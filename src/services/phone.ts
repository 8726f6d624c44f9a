import { Linking } from 'react-native';

import { showToast } from '@/stores/useToastStore';

import { i18n } from './i18n';

export const EMERGENCY_PHONE = '112';

/** Opens the dialler. A device that cannot call shows the number instead. */
export function callPhone(phone: string): void {
  Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`).catch(() =>
    showToast(i18n.t('common.errors.cannotCall', { phone }), 'error'),
  );
}
