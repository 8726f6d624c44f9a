import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HouseField } from '@/components/households/HouseField';
import { SegmentedControl } from '@/components/ui/actions/SegmentedControl';
import { TextField } from '@/components/ui/fields/TextField';
import type { useRequestForm } from '@/hooks/serviceRequests/useRequests';
import { useIsManager } from '@/hooks/useSession';

/** Where the problem is, for a manager or a guard, and who called the manager about it. */
export function RequestOriginFields({ form }: { form: ReturnType<typeof useRequestForm> }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const { control } = form;
  const isForHouse = useWatch({ control, name: 'isForHouse' });
  return (
    <>
      {isManager && (
        <SegmentedControl
          value={isForHouse ? 'house' : 'commonArea'}
          onChange={(value) => form.setValue('isForHouse', value === 'house')}
          options={[
            { value: 'house', label: t('serviceRequests.form.forHouse') },
            { value: 'commonArea', label: t('serviceRequests.commonArea') },
          ]}
        />
      )}
      {isForHouse ? (
        <HouseField control={control} name="houseId" label={t('serviceRequests.form.house')} />
      ) : (
        <TextField
          control={control}
          name="location"
          label={t('serviceRequests.location')}
          placeholder={t('serviceRequests.form.locationPlaceholder')}
        />
      )}
      {isManager && (
        <>
          <TextField
            control={control}
            name="callerName"
            label={t('serviceRequests.form.callerName')}
            autoCapitalize="words"
          />
          <TextField
            control={control}
            name="callerPhone"
            label={t('serviceRequests.form.callerPhone')}
            placeholder="+380"
            inputMode="tel"
          />
        </>
      )}
    </>
  );
}
