import { useTranslation } from 'react-i18next';

import { HouseField } from '@/components/households/HouseField';
import { PlateField } from '@/components/passes/PlateField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useCarForm } from '@/hooks/cars/useCars';
import { useIsManager } from '@/hooks/useSession';

export function CarFormScreen() {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const form = useCarForm();
  return (
    <FormScreen form={form} title={t('cars.add')} submitLabel={t('common.save')}>
      {isManager && <HouseField control={form.control} name="houseId" label={t('passes.house')} />}
      <PlateField control={form.control} name="plate" label={t('passes.plate.label')} />
      <TextField
        control={form.control}
        name="description"
        label={t('cars.description')}
        placeholder={t('cars.descriptionPlaceholder')}
      />
    </FormScreen>
  );
}
