import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';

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
