import { router } from 'expo-router';

import type { FileResponse } from '@/http/generated/api.schemas';

export function openFileViewer({ id, name, mime }: FileResponse): void {
  router.push({ pathname: '/viewer/[id]', params: { id, name, mime } });
}

/** Also keeps the file on the phone until sign-out, so that it always opens offline. */
export function openRetainedFile({ id, name, mime }: FileResponse): void {
  router.push({ pathname: '/viewer/[id]', params: { id, name, mime, storage: 'retained' } });
}
