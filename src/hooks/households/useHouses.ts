import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSearchTerm } from '@/hooks/useSearchTerm';
import {
  createHouse,
  getHouse,
  listHouses,
  transferHouse,
  updateHouse,
} from '@/http/generated/api';
import type { HouseDetailResponse } from '@/http/generated/api.schemas';
import { createHouseBody } from '@/http/generated/validation';
import { getInitialItemOptions } from '@/http/queryClient';
import { goBack } from '@/services/navigation';

export function useHouses(searchText: string, hasOwner?: boolean) {
  const search = useSearchTerm(searchText);
  return usePagedQuery({
    queryKey: ['houses', 'list', { search, hasOwner }],
    fetchPage: (page) => listHouses({ ...page, search, hasOwner }),
    isSearch: true,
  });
}

/** Loads nothing while `houseId` is empty. */
export function useHouse(houseId: string) {
  return useScreenQuery({
    queryKey: ['houses', 'detail', houseId],
    queryFn: () => getHouse(houseId),
    enabled: !!houseId,
    ...getInitialItemOptions<HouseDetailResponse>('houses', houseId),
  });
}

/** Adds a house and opens it, or edits `house`. */
export function useHouseForm(house?: HouseDetailResponse) {
  const { t } = useTranslation();
  return useApiForm({
    schema: createHouseBody,
    defaultValues: {
      number: house?.number ?? '',
      accountNumber: house?.accountNumber ?? null,
      alarmHubId: house?.alarmHubId ?? null,
    },
    submit: (values, changes) => (house ? updateHouse(house.id, changes) : createHouse(values)),
    invalidates: ['houses', 'home'],
    successMessage: t(house ? 'common.saved' : 'households.houseForm.added'),
    onSuccess: ({ id }) => (house ? goBack() : router.replace(`/houses/${id}`)),
  });
}

export function useTransferHouse(houseId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => transferHouse(houseId, {}),
    invalidates: ['houses', 'members', 'invites', 'home'],
    successMessage: t('households.transfer.done'),
  });
}
