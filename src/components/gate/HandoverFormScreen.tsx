import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import { useHandoverForm } from '@/hooks/gate/useHandover';
import { createHandoverNoteBodyTextMax } from '@/http/generated/validation';

import { GateFormScreen } from './GateFormScreen';

export function HandoverFormScreen() {
  const { t } = useTranslation();
  const form = useHandoverForm();
  return (
    <GateFormScreen form={form} title={t('gate.handover.title')} submitLabel={t('common.save')}>
      <TextField
        control={form.control}
        name="text"
        label={t('gate.handover.text')}
        placeholder={t('gate.handover.placeholder')}
        multiline
        lengthLimit={createHandoverNoteBodyTextMax}
      />
    </GateFormScreen>
  );
}
