import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Coins from 'lucide-react-native/icons/coins';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import type { Tone } from '@/constants/theme';
import type { DocumentGroup } from '@/http/generated/api.schemas';

export const GROUP_APPEARANCE: Record<DocumentGroup, { icon: LucideIcon; tone: Tone }> = {
  rules: { icon: BookOpen, tone: 'info' },
  tariffs: { icon: Coins, tone: 'success' },
  reports: { icon: ChartPie, tone: 'warning' },
  minutes: { icon: NotebookPen, tone: 'neutral' },
  other: { icon: FileText, tone: 'neutral' },
};
