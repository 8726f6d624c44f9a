import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useCameraForm } from '@/hooks/cameras/useCameras';
import { type CameraResponse, CameraZone } from '@/http/generated/api.schemas';
import { createCameraBodyNameMax } from '@/http/generated/validation';

export function CameraFormScreen({ camera }: { camera?: CameraResponse }) {
  const { t } = useTranslation();
  const form = useCameraForm(camera);
  return (
    <FormScreen
      title={t(camera ? 'cameras.edit' : 'cameras.add')}
      form={form}
      submitLabel={t('common.save')}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('cameras.form.name')}
        placeholder={t('cameras.form.namePlaceholder')}
        lengthLimit={createCameraBodyNameMax}
      />
      <ChoiceField
        control={form.control}
        name="zone"
        label={t('cameras.form.zone')}
        options={Object.values(CameraZone).map((zone) => ({
          value: zone,
          label: t(`cameras.zones.${zone}`),
        }))}
      />
      <TextField
        control={form.control}
        name="streamName"
        label={t('cameras.form.streamName')}
        hint={t('cameras.form.streamNameHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
