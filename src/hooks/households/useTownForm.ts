import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { updateTown } from '@/http/generated/api';
import type { TownResponse } from '@/http/generated/api.schemas';
import { updateTownBody } from '@/http/generated/validation';
import { goBack } from '@/services/navigation';

const TOWN_SCHEMA = updateTownBody.extend({
  name: updateTownBody.shape.name.refine(Boolean),
  normalRequestHours: updateTownBody.shape.normalRequestHours.refine(Boolean),
  urgentRequestHours: updateTownBody.shape.urgentRequestHours.refine(Boolean),
});

export function useTownForm(town: TownResponse) {
  const { t } = useTranslation();
  return useApiForm({
    schema: TOWN_SCHEMA,
    defaultValues: {
      name: town.name,
      officePhone: town.officePhone,
      guardPhone: town.guardPhone,
      address: town.address,
      directions: town.directions,
      normalRequestHours: town.normalRequestHours,
      urgentRequestHours: town.urgentRequestHours,
    },
    submit: (_values, changes) => updateTown(changes),
    invalidates: ['town', 'profile', 'home'],
    successMessage: t('common.saved'),
    onSuccess: goBack,
  });
}
