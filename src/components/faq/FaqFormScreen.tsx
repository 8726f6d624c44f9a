import Languages from 'lucide-react-native/icons/languages';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { Notice } from '@/components/ui/states/Notice';
import { useFaqItemForm } from '@/hooks/faq/useFaq';
import type { FaqItemResponse } from '@/http/generated/api.schemas';
import {
  createFaqItemBodyAnswerUkMaxOne,
  createFaqItemBodyQuestionUkMaxOne,
} from '@/http/generated/validation';

const LANGUAGES = ['uk', 'en'] as const;

export function FaqFormScreen({ item }: { item?: FaqItemResponse }) {
  const { t } = useTranslation();
  const form = useFaqItemForm(item);
  return (
    <FormScreen
      form={form}
      title={item ? t('faq.edit') : t('faq.create')}
      submitLabel={t('common.save')}
    >
      <Notice icon={Languages} message={t('faq.form.notice')} />
      {LANGUAGES.map((language) => (
        <Fragment key={language}>
          <TextField
            control={form.control}
            name={`question.${language}`}
            label={t(`faq.form.${language}.question`)}
            lengthLimit={createFaqItemBodyQuestionUkMaxOne}
          />
          <TextField
            multiline
            control={form.control}
            name={`answer.${language}`}
            label={t(`faq.form.${language}.answer`)}
            lengthLimit={createFaqItemBodyAnswerUkMaxOne}
          />
        </Fragment>
      ))}
    </FormScreen>
  );
}
