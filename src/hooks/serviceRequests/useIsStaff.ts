import { useUser } from '@/hooks/useSession';

/** True for the roles that do the work of requests and orders. */
export function useIsStaff(): boolean {
  const { role } = useUser();
  return role === 'manager' || role === 'technician';
}
