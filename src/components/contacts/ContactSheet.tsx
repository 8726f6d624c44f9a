import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { useContactForm } from '@/hooks/contacts/useContacts';
import type { TownContactResponse } from '@/http/generated/api.schemas';
import { createContactBodyNameMax, createContactBodyNoteMax } from '@/http/generated/validation';

interface ContactSheetProps {
  /** Without it, the sheet adds a contact. */
  contact?: TownContactResponse;
  onClose: () => void;
}

export function ContactSheet({ contact, onClose }: ContactSheetProps) {
  const { t } = useTranslation();
  const form = useContactForm(contact, onClose);
  return (
    <FormSheet
      form={form}
      title={t(contact ? 'contacts.edit' : 'contacts.create')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('contacts.form.name')}
        placeholder={t('contacts.form.namePlaceholder')}
        lengthLimit={createContactBodyNameMax}
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('contacts.form.phone')}
        keyboardType="phone-pad"
      />
      <TextField
        control={form.control}
        name="note"
        label={t('contacts.form.note')}
        placeholder={t('contacts.form.notePlaceholder')}
        lengthLimit={createContactBodyNoteMax}
      />
    </FormSheet>
  );
}
