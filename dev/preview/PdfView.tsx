import type { PdfViewProps } from '@/services/types';

export function PdfView({ uri }: PdfViewProps) {
  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
