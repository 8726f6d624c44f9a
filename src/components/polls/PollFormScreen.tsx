import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { InstantField } from '@/components/ui/fields/InstantField';
import { SwitchField } from '@/components/ui/fields/SwitchField';
import { TextField } from '@/components/ui/fields/TextField';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { usePollForm } from '@/hooks/polls/usePolls';
import { useCalendar } from '@/hooks/useCalendar';
import type { PollResponse } from '@/http/generated/api.schemas';
import { createPollBodyQuestionMax } from '@/http/generated/validation';

import { PollOptionFields } from './PollOptionFields';

const QUORUM_PERCENTS = [25, 50, 51, 67, 75];

export function PollFormScreen({ draft }: { draft?: PollResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const form = usePollForm(draft);
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={draft ? t('polls.edit') : t('polls.create')}
      submitLabel={t('polls.saveDraft')}
    >
      <TextField
        multiline
        control={control}
        name="question"
        label={t('polls.form.question')}
        lengthLimit={createPollBodyQuestionMax}
        className="min-h-20"
      />
      <PollOptionFields control={control} />
      <InstantField
        control={control}
        name="closesAt"
        label={t('polls.closes')}
        minDay={calendar.getDay()}
      />
      <RowGroup>
        <SwitchField
          control={control}
          name="perHouse"
          label={t('polls.perHouse')}
          hint={t('polls.form.perHouseHint')}
        />
        <SwitchField
          control={control}
          name="liveResults"
          label={t('polls.form.liveResults')}
          hint={t('polls.form.liveResultsHint')}
        />
      </RowGroup>
      <ChoiceField
        control={control}
        name="quorumPercent"
        label={t('polls.form.quorum')}
        hint={t('polls.form.quorumHint')}
        options={[
          { value: null, label: t('polls.form.noQuorum') },
          ...QUORUM_PERCENTS.map((value) => ({ value, label: `${value}%` })),
        ]}
      />
    </FormScreen>
  );
}
