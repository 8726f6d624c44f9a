import { router } from 'expo-router';

import type { FileResponse } from '@/http/generated/api.schemas';

export function openFileViewer({ id, name, mime }: FileResponse): void {
  router.push({ pathname: '/viewer/[id]', params: { id, name, mime } });
}
