import { router } from 'expo-router';

export function openHouseBills(houseId: string, householdId?: string): void {
  router.push({ pathname: '/bills', params: { houseId, householdId } });
}
