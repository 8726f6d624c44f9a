import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RequestContacts } from '@/components/entryRequests/RequestContacts';
import { GateHouseField } from '@/components/passes/GateHouseField';
import { GuestFields } from '@/components/passes/GuestFields';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { useManualEntryForm } from '@/hooks/gate/useGateActions';

import { GateFormScreen } from './GateFormScreen';

const REASONS = ['phone_approval', 'staff', 'emergency', 'other'] as const;

/** `?entryRequestId=` continues an unanswered walk-in, and keeps its phone numbers on screen. */
export function ManualEntryScreen() {
  const { t } = useTranslation();
  const { entryRequestId } = useLocalSearchParams<{ entryRequestId?: string }>();
  const form = useManualEntryForm(entryRequestId ?? null);
  return (
    <GateFormScreen form={form} title={t('gate.entry.title')} submitLabel={t('gate.entry.submit')}>
      {!!entryRequestId && <RequestContacts requestId={entryRequestId} />}
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('gate.entry.reason')}
        options={REASONS.map((value) => ({ value, label: t(`passes.reasons.${value}`) }))}
      />
      <GateHouseField
        control={form.control}
        name="houseId"
        label={t('gate.houses.optional')}
        hint={t('gate.entry.houseHint')}
      />
      <GuestFields control={form.control} />
    </GateFormScreen>
  );
}
