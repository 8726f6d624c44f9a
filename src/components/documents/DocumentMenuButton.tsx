import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/ui/actions/MenuButton';
import { useDeleteDocument } from '@/hooks/documents/useDocuments';
import type { DocumentResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';

import { DocumentVersionSheet } from './DocumentVersionSheet';

export function DocumentMenuButton({ document }: { document: DocumentResponse }) {
  const { t } = useTranslation();
  const [isReplacing, setIsReplacing] = useState(false);
  const deleteDocument = useDeleteDocument(document.id);

  function confirmDeletion(): void {
    showConfirmation({
      title: t('documents.delete.title'),
      message: t('documents.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: deleteDocument.mutate,
    });
  }

  return (
    <>
      <MenuButton
        title={t('documents.title')}
        isLoading={deleteDocument.isPending}
        items={[
          { label: t('documents.replace'), icon: FileUp, onPress: () => setIsReplacing(true) },
          {
            label: t('common.edit'),
            icon: Pencil,
            onPress: () => router.push(`/documents/${document.id}/edit`),
          },
          { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
        ]}
      />
      {isReplacing && (
        <DocumentVersionSheet documentId={document.id} onClose={() => setIsReplacing(false)} />
      )}
    </>
  );
}
