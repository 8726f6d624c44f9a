import { useTranslation } from 'react-i18next';

import { GateHouseField } from '@/components/passes/GateHouseField';
import { PlateField } from '@/components/passes/PlateField';
import { TextField } from '@/components/ui/fields/TextField';
import { useUnmatchedExitForm } from '@/hooks/gate/useGateActions';

import { GateFormScreen } from './GateFormScreen';

export function UnmatchedExitScreen() {
  const { t } = useTranslation();
  const form = useUnmatchedExitForm();
  return (
    <GateFormScreen form={form} title={t('gate.exit.title')} submitLabel={t('gate.exit.submit')}>
      <PlateField control={form.control} name="plate" label={t('passes.plate.label')} />
      <TextField
        control={form.control}
        name="guestName"
        label={t('gate.exit.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <GateHouseField control={form.control} name="houseId" label={t('gate.houses.optional')} />
    </GateFormScreen>
  );
}
