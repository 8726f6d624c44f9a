import { useTranslation } from 'react-i18next';

import { MoneyField } from '@/components/ui/fields/MoneyField';
import { SwitchField } from '@/components/ui/fields/SwitchField';
import { TextField } from '@/components/ui/fields/TextField';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useServiceItemForm } from '@/hooks/serviceOrders/useCatalogue';
import type { ServiceItemResponse } from '@/http/generated/api.schemas';
import {
  createServiceItemBodyCategoryMax,
  createServiceItemBodyNameMax,
  createServiceItemBodyUnitMax,
} from '@/http/generated/validation';

import { CategorySuggestions } from './CategorySuggestions';
import { ServiceIconField } from './ServiceIconField';

export function ServiceFormScreen({ service }: { service?: ServiceItemResponse }) {
  const { t } = useTranslation();
  const form = useServiceItemForm(service);
  return (
    <FormScreen
      form={form}
      title={t(service ? 'serviceOrders.catalogue.service' : 'serviceOrders.catalogue.new')}
      submitLabel={t('common.save')}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('serviceOrders.editor.name')}
        placeholder={t('serviceOrders.editor.namePlaceholder')}
        lengthLimit={createServiceItemBodyNameMax}
      />
      <TextField
        control={form.control}
        name="category"
        label={t('serviceOrders.editor.category')}
        placeholder={t('serviceOrders.editor.categoryPlaceholder')}
        lengthLimit={createServiceItemBodyCategoryMax}
      />
      <CategorySuggestions control={form.control} name="category" />
      <MoneyField
        control={form.control}
        name="price"
        label={t('serviceOrders.price')}
        hint={t('serviceOrders.editor.priceHint')}
      />
      <TextField
        control={form.control}
        name="unit"
        label={t('serviceOrders.editor.unit')}
        placeholder={t('serviceOrders.editor.unitPlaceholder')}
        autoCapitalize="none"
        lengthLimit={createServiceItemBodyUnitMax}
      />
      <ServiceIconField control={form.control} name="icon" label={t('serviceOrders.editor.icon')} />
      <RowGroup>
        <SwitchField
          control={form.control}
          name="active"
          label={t('serviceOrders.editor.active')}
          hint={t('serviceOrders.editor.activeHint')}
        />
      </RowGroup>
    </FormScreen>
  );
}
