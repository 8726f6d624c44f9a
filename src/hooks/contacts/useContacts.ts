import { queryOptions } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { createContact, deleteContact, listContacts, updateContact } from '@/http/generated/api';
import type { TownContactResponse } from '@/http/generated/api.schemas';
import { createContactBody } from '@/http/generated/validation';
import { fetchAllItems } from '@/http/pagination';
import { PERSISTED } from '@/http/queryClient';

export const CONTACTS_QUERY = queryOptions({
  queryKey: ['contacts', 'all'],
  queryFn: () => fetchAllItems((page) => listContacts(page)),
  meta: PERSISTED,
});

export function useContacts() {
  return useScreenQuery(CONTACTS_QUERY);
}

/** Creates a contact, or edits `contact`. */
export function useContactForm(contact: TownContactResponse | undefined, onSuccess: () => void) {
  const { t } = useTranslation();
  return useApiForm({
    schema: createContactBody,
    defaultValues: {
      name: contact?.name ?? '',
      phone: contact?.phone ?? '',
      note: contact?.note ?? '',
    },
    submit: (values, changes) =>
      contact ? updateContact(contact.id, changes) : createContact(values),
    invalidates: ['contacts'],
    successMessage: t('common.saved'),
    onSuccess,
  });
}

export function useDeleteContact() {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: deleteContact,
    invalidates: ['contacts'],
    successMessage: t('contacts.delete.done'),
  });
}
