import { useApiMutation } from '@/hooks/useApiMutation';
import { useIdempotentCreate } from '@/hooks/useIdempotentCreate';
import { createPass } from '@/http/generated/api';
import type { PassCreate, PassResponse } from '@/http/generated/api.schemas';

import { cachePass } from './usePasses';

/** Creates a pass without the form: for a taxi, a courier or a recent guest. */
export function useInstantPass(onCreated: (pass: PassResponse) => void) {
  const sendCreate = useIdempotentCreate();
  return useApiMutation({
    mutationFn: (fields: PassCreate) =>
      sendCreate({
        target: [fields.kind, fields.guestName],
        send: (clientId) => createPass({ ...fields, clientId }),
        isActive: ({ status }) => status === 'active',
      }),
    invalidates: ['passes', 'home'],
    onSuccess: (pass) => {
      cachePass(pass);
      onCreated(pass);
    },
  });
}
