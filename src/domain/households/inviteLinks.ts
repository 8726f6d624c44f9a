import { getApiUrl } from '@/http/client';

/** Opens the app if it is installed, and otherwise the server's page that leads to the stores. */
export function buildInviteLink(code: string): string {
  return getApiUrl(`/join/${code}`);
}
