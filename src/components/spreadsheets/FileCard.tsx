import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';

interface FileCardProps {
  name: string;
  meta?: string;
  onChange: () => void;
}

export function FileCard({ name, meta, onChange }: FileCardProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        icon={FileSpreadsheet}
        tone="success"
        title={name}
        titleLines={2}
        meta={meta}
        trailing={<Text variant="label">{t('spreadsheets.change')}</Text>}
        onPress={onChange}
      />
    </RowGroup>
  );
}
