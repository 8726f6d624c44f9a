import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/screens/FormScreen';
import { usePassForm } from '@/hooks/passes/usePassForm';

import { GuestFields } from './GuestFields';
import { RecentGuests } from './RecentGuests';
import { ValidityFields } from './ValidityFields';

export function PassFormScreen() {
  const { t } = useTranslation();
  const { form, isPrefilled } = usePassForm();
  return (
    <FormScreen form={form} title={t('passes.form.title')} submitLabel={t('passes.form.submit')}>
      <GuestFields control={form.control} />
      <ValidityFields control={form.control} />
      {!isPrefilled && !form.hasUnsavedChanges && (
        <RecentGuests onCreated={({ id }) => router.replace(`/passes/${id}`)} />
      )}
    </FormScreen>
  );
}
