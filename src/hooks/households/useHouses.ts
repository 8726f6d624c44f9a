import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatAreaInput } from '@/domain/households/areas';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSearchTerm } from '@/hooks/useSearchTerm';
import {
  archiveHouse,
  createHouse,
  deleteHouse,
  getHouse,
  listHouses,
  restoreHouse,
  transferHouse,
  updateHouse,
} from '@/http/generated/api';
import type {
  HouseTransfer,
  HouseDetailResponse,
  ListHousesParams,
} from '@/http/generated/api.schemas';
import { createHouseBody } from '@/http/generated/validation';
import { getInitialItemOptions } from '@/http/queryClient';
import { goBack } from '@/services/navigation';

export type HouseFilter = Pick<ListHousesParams, 'hasOwner' | 'isArchived'>;

export function useHouses(searchText: string, filter: HouseFilter = {}) {
  const search = useSearchTerm(searchText);
  return usePagedQuery({
    queryKey: ['houses', 'list', { search, ...filter }],
    fetchPage: (page) => listHouses({ ...page, search, ...filter }),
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

function getAreaInput(area: number | null | undefined): string | null {
  return typeof area === 'number' ? formatAreaInput(area) : null;
}

/** Adds a house and opens it, or edits `house`. */
export function useHouseForm(house?: HouseDetailResponse) {
  const { t } = useTranslation();
  return useApiForm({
    schema: createHouseBody,
    defaultValues: {
      number: house?.number ?? '',
      street: house?.street ?? null,
      plotArea: getAreaInput(house?.plotArea),
      floorArea: getAreaInput(house?.floorArea),
      residentCount: house?.residentCount ?? null,
      contactName: house?.contactName ?? null,
      contactPhone: house?.contactPhone ?? null,
      accountNumber: house?.accountNumber ?? null,
      alarmHubId: house?.alarmHubId ?? null,
    },
    submit: (values, changes) => (house ? updateHouse(house.id, changes) : createHouse(values)),
    invalidates: ['houses', 'home', 'audit'],
    successMessage: t(house ? 'common.saved' : 'households.houseForm.added'),
    onSuccess: ({ id }) => (house ? goBack() : router.replace(`/houses/${id}`)),
  });
}

export function useTransferHouse(houseId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (fields: HouseTransfer) => transferHouse(houseId, fields),
    invalidates: ['bills', 'houses', 'members', 'invites', 'home', 'audit'],
    successMessage: t('households.transfer.done'),
  });
}

export function useArchiveHouse(houseId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => archiveHouse(houseId),
    invalidates: ['houses', 'invites', 'home', 'audit'],
    successMessage: t('households.archive.done'),
  });
}

export function useRestoreHouse(houseId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => restoreHouse(houseId),
    invalidates: ['houses', 'home', 'audit'],
    successMessage: t('households.archive.restored'),
  });
}

export function useDeleteHouse(houseId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => deleteHouse(houseId),
    invalidates: ['houses', 'invites', 'home', 'audit'],
    successMessage: t('households.delete.done'),
    onSuccess: goBack,
  });
}
