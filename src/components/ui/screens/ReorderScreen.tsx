import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { IconButton } from '@/components/ui/actions/IconButton';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import type { Resource } from '@/constants/resources';
import { useApiForm } from '@/hooks/useApiForm';
import { goBack } from '@/services/navigation';

import { FormScreen } from './FormScreen';

interface ReorderScreenProps {
  title: string;
  entries: { id: string; label: string }[];
  resource: Resource;
  saveOrder: (body: { ids: string[] }) => Promise<unknown>;
}

/** A form that moves `entries` up and down, and saves their ids in the new order. */
export function ReorderScreen({ title, entries, resource, saveOrder }: ReorderScreenProps) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: z.object({}),
    defaultValues: { entries },
    submit: (values) => saveOrder({ ids: values.entries.map((entry) => entry.id) }),
    invalidates: [resource],
    successMessage: t('common.saved'),
    onSuccess: goBack,
  });
  const { fields, move } = useFieldArray({ control: form.control, name: 'entries' });
  return (
    <FormScreen form={form} title={title} submitLabel={t('common.save')}>
      <RowGroup>
        {fields.map(({ id, label }, index) => (
          <Row
            key={id}
            title={label}
            titleLines={3}
            trailing={
              <View className="flex-row gap-2">
                <IconButton
                  icon={ArrowUp}
                  label={t('common.moveUp', { label })}
                  isDisabled={index === 0}
                  onPress={() => move(index, index - 1)}
                />
                <IconButton
                  icon={ArrowDown}
                  label={t('common.moveDown', { label })}
                  isDisabled={index === fields.length - 1}
                  onPress={() => move(index, index + 1)}
                />
              </View>
            }
          />
        ))}
      </RowGroup>
    </FormScreen>
  );
}
