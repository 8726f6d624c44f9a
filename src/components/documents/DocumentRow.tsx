import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { useCalendar } from '@/hooks/useCalendar';
import type { DocumentResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { GROUP_APPEARANCE } from './groupAppearance';

export function DocumentRow({ document }: { document: DocumentResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { houseNumber } = document;
  return (
    <Row
      {...GROUP_APPEARANCE[document.group]}
      title={document.title}
      titleLines={3}
      meta={joinMeta(
        calendar.formatDate(document.currentVersion.datedOn),
        houseNumber && t('common.house', { number: houseNumber }),
        document.isForFormerHousehold && t('documents.formerHousehold'),
      )}
      onPress={() => router.push(`/documents/${document.id}`)}
    />
  );
}
