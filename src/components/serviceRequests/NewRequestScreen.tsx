import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/components/files/AttachmentField';
import { PickerField } from '@/components/ui/fields/PickerField';
import { SwitchField } from '@/components/ui/fields/SwitchField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { MAX_FILE_MEGABYTES } from '@/constants/limits';
import { useRequestForm } from '@/hooks/serviceRequests/useRequests';
import { useUser } from '@/hooks/useSession';
import { RequestCategory } from '@/http/generated/api.schemas';
import {
  createRequestBodyDescriptionMax,
  createRequestBodyFileIdsMax,
} from '@/http/generated/validation';

import { RequestOriginFields } from './RequestOriginFields';

export function NewRequestScreen() {
  const { t } = useTranslation();
  const form = useRequestForm();
  const isHousehold = !!useUser().houseId;
  return (
    <FormScreen
      form={form}
      title={t('serviceRequests.create')}
      submitLabel={t('serviceRequests.form.submit')}
    >
      {!isHousehold && <RequestOriginFields form={form} />}
      <PickerField
        isInline={isHousehold}
        control={form.control}
        name="category"
        label={t('serviceRequests.category')}
        options={Object.values(RequestCategory).map((value) => ({
          value,
          label: t(`serviceRequests.categories.${value}`),
        }))}
      />
      <TextField
        multiline
        control={form.control}
        name="description"
        label={t('serviceRequests.form.description')}
        placeholder={t('serviceRequests.form.descriptionPlaceholder')}
        hint={t(`serviceRequests.form.${isHousehold ? 'descriptionHint' : 'titleHint'}`)}
        lengthLimit={createRequestBodyDescriptionMax}
        className="min-h-32"
      />
      <AttachmentField
        allowsPdf
        control={form.control}
        name="attachments"
        label={t('serviceRequests.form.attachments')}
        hint={t('serviceRequests.form.attachmentsHint', { limit: MAX_FILE_MEGABYTES })}
        maxCount={createRequestBodyFileIdsMax}
      />
      <SwitchField
        control={form.control}
        name="isUrgent"
        label={t('serviceRequests.form.urgent')}
        hint={t('serviceRequests.form.urgentHint')}
      />
    </FormScreen>
  );
}
