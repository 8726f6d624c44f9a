import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { usePlateForm } from '@/hooks/passes/usePasses';
import type { PassResponse } from '@/http/generated/api.schemas';

import { PlateField } from './PlateField';

export function PlateSheet({ pass, onClose }: { pass: PassResponse; onClose: () => void }) {
  const { t } = useTranslation();
  const form = usePlateForm(pass, onClose);
  return (
    <FormSheet title={t('passes.car')} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <PlateField control={form.control} name="plate" label={t('passes.plate.label')} />
    </FormSheet>
  );
}
