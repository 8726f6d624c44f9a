import Calculator from 'lucide-react-native/icons/calculator';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

export const BATCH_TILES = {
  run: { icon: Calculator, tone: 'info' },
  import: { icon: FileSpreadsheet, tone: 'success' },
} as const;
