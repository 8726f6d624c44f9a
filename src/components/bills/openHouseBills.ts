import { router } from 'expo-router';

export function openHouseBills(houseId: string): void {
  router.push({ pathname: '/bills', params: { houseId } });
}
