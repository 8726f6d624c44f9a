import { useTranslation } from 'react-i18next';

import { useSpreadsheetImport } from '@/hooks/spreadsheets/useSpreadsheetImport';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSearchTerm } from '@/hooks/useSearchTerm';
import { useUser } from '@/hooks/useSession';
import { createCar, importCars, listCars, removeCar } from '@/http/generated/api';
import { createCarBody } from '@/http/generated/validation';
import { goBack } from '@/services/navigation';
import { showToast } from '@/stores/useToastStore';

export function useCars(searchText: string) {
  const search = useSearchTerm(searchText);
  return usePagedQuery({
    queryKey: ['cars', 'list', search],
    fetchPage: (page) => listCars({ ...page, search }),
    isSearch: true,
    isPersisted: !search,
  });
}

export function useCarForm() {
  const { t } = useTranslation();
  const { houseId } = useUser();
  return useApiForm({
    schema: createCarBody,
    defaultValues: { houseId, plate: '', description: '' },
    submit: (values) => createCar(values),
    invalidates: ['cars'],
    successMessage: t('cars.added'),
    onSuccess: goBack,
  });
}

export function useRemoveCar() {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (carId: string) => removeCar(carId),
    invalidates: ['cars'],
    successMessage: t('cars.remove.done'),
  });
}

export function useCarImport() {
  const { t } = useTranslation();
  return useSpreadsheetImport({
    sendForm: importCars,
    fields: {},
    invalidates: ['cars'],
    onPublished: () => {
      showToast(t('cars.import.done'));
      goBack();
    },
  });
}
