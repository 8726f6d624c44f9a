import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import { showToast } from '@/stores/useToastStore';

import { i18n } from './i18n';

function getStoreUrl(): string {
  if (Platform.OS === 'android') {
    return `https://play.google.com/store/apps/details?id=${Constants.expoConfig?.android?.package}`;
  }
  return process.env.EXPO_PUBLIC_APP_STORE_URL ?? 'itms-apps://apps.apple.com';
}

/** Opens the app's page in the phone's store. */
export function openAppStore(): void {
  Linking.openURL(getStoreUrl()).catch(() => showToast(i18n.t('common.update.noStore'), 'error'));
}
