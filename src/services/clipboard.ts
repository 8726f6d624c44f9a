import { setStringAsync } from 'expo-clipboard';

import { showToast } from '@/stores/useToastStore';

import { i18n, showErrorToast } from './i18n';

/** Reports the result in a toast. */
export function copyText(text: string): void {
  setStringAsync(text).then(() => showToast(i18n.t('common.copied')), showErrorToast);
}
