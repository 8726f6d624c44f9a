import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import type { ImportPreview } from '@/hooks/spreadsheets/useSpreadsheetImport';
import type { ProblemSeverity } from '@/http/generated/api.schemas';

import { CollapsedRows } from './CollapsedRows';

export const PROBLEM_APPEARANCES = {
  error: { icon: TriangleAlert, tone: 'danger' },
  notice: { icon: Info, tone: 'warning' },
} as const;

interface ProblemListProps {
  preview: ImportPreview;
  severity: ProblemSeverity;
}

export function ProblemList({ preview, severity }: ProblemListProps) {
  const { t } = useTranslation();
  const count = severity === 'error' ? preview.errorCount : preview.noticeCount;
  return (
    <CollapsedRows label={t(`spreadsheets.problems.${severity}`, { count })} totalCount={count}>
      {preview.problems
        .filter((problem) => problem.severity === severity)
        .map(({ row, message, hint }, index) => (
          <Row
            key={index}
            {...PROBLEM_APPEARANCES[severity]}
            title={t('spreadsheets.problemTitle', { row, message })}
            meta={hint}
          />
        ))}
    </CollapsedRows>
  );
}
