import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CollapsedRows } from '@/components/spreadsheets/CollapsedRows';
import { PROBLEM_APPEARANCES } from '@/components/spreadsheets/ProblemList';
import { Row } from '@/components/ui/lists/Row';
import type {
  BillingRunProblem,
  BillingRunResponse,
  ProblemSeverity,
} from '@/http/generated/api.schemas';

/** Opens the screen on which `problem` is fixed. */
function openProblem({ code, houseId, meterId }: BillingRunProblem): void {
  if (meterId) {
    router.push(`/meters/${meterId}`);
  } else if (!houseId) {
    router.push('/tariffs');
  } else if (code === 'meter_missing') {
    router.push({ pathname: '/meters', params: { houseId } });
  } else {
    router.push(`/houses/${houseId}`);
  }
}

interface RunProblemListProps {
  preview: BillingRunResponse;
  severity: ProblemSeverity;
}

export function RunProblemList({ preview, severity }: RunProblemListProps) {
  const { t } = useTranslation();
  const count = severity === 'error' ? preview.errorCount : preview.noticeCount;
  return (
    <CollapsedRows label={t(`spreadsheets.problems.${severity}`, { count })} totalCount={count}>
      {preview.problems
        .filter((problem) => problem.severity === severity)
        .map((problem, index) => (
          <Row
            key={index}
            {...PROBLEM_APPEARANCES[severity]}
            title={problem.message}
            meta={problem.hint}
            onPress={() => openProblem(problem)}
          />
        ))}
    </CollapsedRows>
  );
}
