import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/components/files/AttachmentField';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useSharedItemForm } from '@/hooks/sharing/useSharedItems';
import { SharedItemKind, type SharedItemResponse } from '@/http/generated/api.schemas';
import {
  createSharedItemBodyFileIdsMax,
  createSharedItemBodyNameMax,
  createSharedItemBodyRulesMax,
} from '@/http/generated/validation';

export function ItemFormScreen({ item }: { item?: SharedItemResponse }) {
  const { t } = useTranslation();
  const form = useSharedItemForm(item);
  return (
    <FormScreen
      form={form}
      title={t(item ? 'sharing.item.edit' : 'sharing.item.create')}
      submitLabel={t('common.save')}
    >
      <ChoiceField
        control={form.control}
        name="kind"
        label={t('sharing.item.kind')}
        options={Object.values(SharedItemKind).map((value) => ({
          value,
          label: t(`sharing.kinds.${value}`),
        }))}
      />
      <TextField
        control={form.control}
        name="name"
        label={t('sharing.item.name')}
        placeholder={t('sharing.item.namePlaceholder')}
        lengthLimit={createSharedItemBodyNameMax}
      />
      <TextField
        multiline
        control={form.control}
        name="rules"
        label={t('sharing.item.rules')}
        hint={t('sharing.item.rulesHint')}
        lengthLimit={createSharedItemBodyRulesMax}
      />
      <AttachmentField
        control={form.control}
        name="photos"
        label={t('sharing.item.photo')}
        maxCount={createSharedItemBodyFileIdsMax}
      />
    </FormScreen>
  );
}
