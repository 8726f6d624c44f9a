import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';

import { Icon } from '@/components/ui/content/Icon';
import { Row } from '@/components/ui/lists/Row';
import { Spinner } from '@/components/ui/states/Spinner';
import { type ExportRequest, useShareExport } from '@/hooks/files/useShareExport';

interface ExportRowProps {
  title: string;
  meta: string;
  request: ExportRequest;
}

export function ExportRow({ title, meta, request }: ExportRowProps) {
  const { mutate, isPending } = useShareExport();
  const isPdf = request.format === 'pdf';
  return (
    <Row
      icon={isPdf ? Printer : FileSpreadsheet}
      tone={isPdf ? 'neutral' : 'success'}
      title={title}
      meta={meta}
      trailing={isPending ? <Spinner /> : <Icon icon={Share} size={18} color="muted" />}
      onPress={isPending ? undefined : () => mutate(request)}
      requiresNetwork
    />
  );
}
