import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/actions/IconButton';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import type { FaqEntry } from '@/domain/faq/faqEntries';
import { useFaqOrderForm } from '@/hooks/faq/useFaq';

export function FaqOrderForm({ entries }: { entries: FaqEntry[] }) {
  const { t } = useTranslation();
  const form = useFaqOrderForm(entries);
  const { fields, move } = useFieldArray({ control: form.control, name: 'entries' });
  return (
    <FormScreen form={form} title={t('faq.order.title')} submitLabel={t('common.save')}>
      <RowGroup>
        {fields.map(({ id, question }, index) => (
          <Row
            key={id}
            title={question}
            titleLines={3}
            trailing={
              <View className="flex-row gap-2">
                <IconButton
                  icon={ArrowUp}
                  label={t('faq.order.moveUp', { question })}
                  isDisabled={index === 0}
                  onPress={() => move(index, index - 1)}
                />
                <IconButton
                  icon={ArrowDown}
                  label={t('faq.order.moveDown', { question })}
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
