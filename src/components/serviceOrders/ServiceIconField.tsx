import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { IconTile } from '@/components/ui/content/IconTile';
import { Field } from '@/components/ui/fields/Field';
import type { FormFieldProps } from '@/components/ui/types';
import { ServiceIcon } from '@/http/generated/api.schemas';
import { mergeClasses } from '@/utils/classNames';

import { SERVICE_APPEARANCE } from './appearance';

export function ServiceIconField<Values extends FieldValues>({
  control,
  name,
  label,
}: FormFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {Object.values(ServiceIcon).map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`serviceOrders.icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            className={mergeClasses(
              'rounded-2xl border-2 p-0.5',
              icon === value ? 'border-foreground' : 'border-transparent',
            )}
          >
            <IconTile {...SERVICE_APPEARANCE[icon]} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
