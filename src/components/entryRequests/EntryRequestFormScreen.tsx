import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { GateHouseField } from '@/components/passes/GateHouseField';
import { GuestFields } from '@/components/passes/GuestFields';
import { Button } from '@/components/ui/actions/Button';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { Notice } from '@/components/ui/states/Notice';
import { useEntryRequestForm } from '@/hooks/entryRequests/useEntryRequests';

export function EntryRequestFormScreen() {
  const { t } = useTranslation();
  const { form, openManualEntry } = useEntryRequestForm();
  return (
    <FormScreen
      form={form}
      title={t('entryRequests.title')}
      submitLabel={t('entryRequests.form.submit')}
    >
      <GateHouseField control={form.control} name="houseId" label={t('passes.house')} />
      <GuestFields control={form.control} />
      <Notice icon={BellRing} message={t('entryRequests.form.hint')} />
      <Button
        label={t('entryRequests.form.logInstead')}
        variant="outline"
        onPress={openManualEntry}
      />
    </FormScreen>
  );
}
