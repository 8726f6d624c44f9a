import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { AuthenticationResult } from '../types';

export async function authenticateUser(prompt: string): Promise<AuthenticationResult> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
    return 'unavailable';
  }
  const result = await authenticateAsync({ promptMessage: prompt });
  return result.success ? 'success' : 'cancelled';
}
