import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { useResolutionForm } from '@/hooks/alarms/useIncidents';
import { resolveIncidentBodyNoteMax } from '@/http/generated/validation';

interface ResolutionSheetProps {
  /** Omit it to resolve every offline hub. */
  incidentId?: string;
  onClose: () => void;
}

export function ResolutionSheet({ incidentId, onClose }: ResolutionSheetProps) {
  const { t } = useTranslation();
  const form = useResolutionForm(incidentId, onClose);
  return (
    <FormSheet
      title={t(incidentId ? 'alarms.desk.resolveTitle' : 'alarms.offlineHubs.title')}
      form={form}
      submitLabel={t('alarms.desk.resolveSubmit')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="note"
        label={t('alarms.desk.note')}
        hint={t('alarms.desk.noteHint')}
        lengthLimit={resolveIncidentBodyNoteMax}
        multiline
      />
    </FormSheet>
  );
}
