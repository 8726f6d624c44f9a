import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { i18n } from '../i18n';
import type { AuthenticationResult } from '../types';

export async function authenticateUser(prompt: string): Promise<AuthenticationResult> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
    return 'unavailable';
  }
  const result = await authenticateAsync({
    promptMessage: prompt,
    cancelLabel: i18n.t('common.cancel'),
  });
  return result.success ? 'success' : 'cancelled';
}
