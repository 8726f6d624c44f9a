import { type ReactNode, useState } from 'react';

import { useProfileQuery, UserContext } from '@/hooks/useSession';

/** Provides the signed-in user. After sign-out it keeps the last one for screens still closing. */
export function UserProvider({ children }: { children: ReactNode }) {
  const currentUser = useProfileQuery().data;
  const [lastUser, setLastUser] = useState(currentUser);
  if (currentUser && currentUser !== lastUser) {
    setLastUser(currentUser);
  }
  return <UserContext value={currentUser ?? lastUser ?? null}>{children}</UserContext>;
}
