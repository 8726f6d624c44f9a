import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/ui/content/DetailRow';
import { IntegerField } from '@/components/ui/fields/IntegerField';
import { TextField } from '@/components/ui/fields/TextField';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useTownForm } from '@/hooks/households/useTownForm';
import type { TownResponse } from '@/http/generated/api.schemas';
import { updateTownBodyDirectionsMaxOne } from '@/http/generated/validation';

export function TownFormScreen({ town }: { town: TownResponse }) {
  const { t } = useTranslation();
  const form = useTownForm(town);
  return (
    <FormScreen
      form={form}
      title={t('households.manage.town.title')}
      submitLabel={t('common.save')}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('households.town.name')}
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="officePhone"
        label={t('households.town.officePhone')}
        hint={t('households.town.officePhoneHint')}
        placeholder="+380"
        inputMode="tel"
      />
      <TextField
        control={form.control}
        name="guardPhone"
        label={t('households.town.guardPhone')}
        hint={t('households.town.guardPhoneHint')}
        placeholder="+380"
        inputMode="tel"
      />
      <TextField
        control={form.control}
        name="address"
        label={t('households.town.address')}
        hint={t('households.town.addressHint')}
      />
      <TextField
        control={form.control}
        name="directions"
        label={t('households.town.directions')}
        multiline
        lengthLimit={updateTownBodyDirectionsMaxOne}
      />
      <IntegerField
        control={form.control}
        name="normalRequestHours"
        label={t('serviceRequests.hours.normal')}
      />
      <IntegerField
        control={form.control}
        name="urgentRequestHours"
        label={t('serviceRequests.hours.urgent')}
        hint={t('serviceRequests.hours.hint')}
      />
      <RowGroup>
        <DetailRow label={t('households.town.timezone')} value={town.timezone} />
      </RowGroup>
    </FormScreen>
  );
}
