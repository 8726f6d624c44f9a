import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { IconButton } from '@/components/ui/actions/IconButton';
import { Text } from '@/components/ui/content/Text';
import { TextField } from '@/components/ui/fields/TextField';
import type { PollForm } from '@/hooks/polls/usePolls';
import {
  createPollBodyOptionsItemLabelMax,
  createPollBodyOptionsMax,
  createPollBodyOptionsMin,
} from '@/http/generated/validation';

export function PollOptionFields({ control }: Pick<PollForm, 'control'>) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  const listError = useFormState({ control }).errors.options?.message;

  return (
    <>
      {fields.map((field, index) => (
        <View key={field.id} className="flex-row items-start gap-2">
          <View className="flex-1">
            <TextField
              control={control}
              name={`options.${index}.label`}
              label={t('polls.form.option', { number: index + 1 })}
              lengthLimit={createPollBodyOptionsItemLabelMax}
            />
          </View>
          {fields.length > createPollBodyOptionsMin && (
            <IconButton
              icon={X}
              label={t('polls.form.removeOption', { number: index + 1 })}
              onPress={() => remove(index)}
              className="mt-8"
            />
          )}
        </View>
      ))}
      {!!listError && (
        <Text variant="meta" color="danger" aria-live="polite">
          {listError}
        </Text>
      )}
      {fields.length < createPollBodyOptionsMax && (
        <Button
          label={t('polls.form.addOption')}
          icon={Plus}
          variant="secondary"
          isCompact
          onPress={() => append({ label: '' })}
        />
      )}
    </>
  );
}
