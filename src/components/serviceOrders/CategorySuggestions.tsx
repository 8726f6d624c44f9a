import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { ChipBar } from '@/components/ui/actions/ChipBar';
import type { FormFieldProps } from '@/components/ui/types';
import { listCategories, useCatalogue } from '@/hooks/serviceOrders/useCatalogue';

/** Fills the free-text category with an existing one, so that a typo does not create a category. */
export function CategorySuggestions<Values extends FieldValues>({
  control,
  name,
}: Pick<FormFieldProps<Values>, 'control' | 'name'>) {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  const categories = listCategories(useCatalogue().data ?? []);
  if (categories.length === 0) {
    return null;
  }
  return (
    <View className="-mt-3">
      <ChipBar<string>
        value={value}
        onChange={onChange}
        options={categories.map((category) => ({ value: category, label: category }))}
      />
    </View>
  );
}
