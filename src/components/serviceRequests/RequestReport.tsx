import CircleCheck from 'lucide-react-native/icons/circle-check';
import Star from 'lucide-react-native/icons/star';
import Timer from 'lucide-react-native/icons/timer';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/content/Avatar';
import { StatCard } from '@/components/ui/content/StatCard';
import { TileRow } from '@/components/ui/content/TileRow';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import type { RequestFigures, RequestReportResponse } from '@/http/generated/api.schemas';
import { formatDecimal } from '@/utils/decimals';
import { joinMeta } from '@/utils/text';

import { CATEGORY_APPEARANCE } from './appearance';
import { DailyRequestChart } from './DailyRequestChart';

const NO_VALUE = '—';
const MIN_HOURS_SHOWN_AS_DAYS = 48;

function formatOnTimeShare({ onTimeCount, lateCount }: RequestFigures): string | undefined {
  const total = onTimeCount + lateCount;
  return total > 0 ? `${Math.floor((onTimeCount * 100) / total)}%` : undefined;
}

export function RequestReport({ report }: { report: RequestReportResponse }) {
  const { t } = useTranslation();
  const { total } = report;

  function formatMedian({ medianResolutionHours: hours }: RequestFigures): string | undefined {
    if (hours === null) {
      return undefined;
    }
    return hours < MIN_HOURS_SHOWN_AS_DAYS
      ? t('serviceRequests.report.hours', { value: formatDecimal(hours, 1) })
      : t('serviceRequests.report.days', { value: formatDecimal(hours / 24, 1) });
  }

  function getRowProps(figures: RequestFigures) {
    const share = formatOnTimeShare(figures);
    return {
      value: String(figures.receivedCount),
      meta: joinMeta(
        share && t('serviceRequests.report.onTimeShare', { share }),
        formatMedian(figures),
        figures.averageRating !== null &&
          t('serviceRequests.report.ratingValue', {
            value: formatDecimal(figures.averageRating, 1),
          }),
      ),
    };
  }

  return (
    <>
      <DailyRequestChart report={report} />
      <TileRow>
        <StatCard
          icon={CircleCheck}
          label={t('serviceRequests.report.onTime')}
          value={formatOnTimeShare(total) ?? NO_VALUE}
          note={t('serviceRequests.report.late', { count: total.lateCount })}
          noteColor={total.lateCount > 0 ? 'danger' : 'muted'}
        />
        <StatCard
          icon={Timer}
          label={t('serviceRequests.report.median')}
          value={formatMedian(total) ?? NO_VALUE}
          note={t('serviceRequests.report.resolved', { total: total.resolvedCount })}
        />
      </TileRow>
      <RowGroup>
        <Row
          icon={Star}
          tone="warning"
          title={t('serviceRequests.report.rating')}
          meta={t('serviceRequests.report.ratingCount', { count: total.ratingCount })}
          value={total.averageRating === null ? NO_VALUE : formatDecimal(total.averageRating, 1)}
        />
      </RowGroup>
      <RowGroup label={t('serviceRequests.report.byCategory')}>
        {report.categories.map((figures) => (
          <Row
            key={figures.category}
            {...CATEGORY_APPEARANCE[figures.category]}
            title={t(`serviceRequests.categories.${figures.category}`)}
            {...getRowProps(figures)}
          />
        ))}
      </RowGroup>
      <RowGroup label={t('serviceRequests.report.byAssignee')}>
        {report.assignees.map((figures) => (
          <Row
            key={figures.assigneeId ?? 'unassigned'}
            icon={UserRoundX}
            leading={figures.assigneeName ? <Avatar name={figures.assigneeName} /> : undefined}
            title={figures.assigneeName ?? t('serviceRequests.unassigned')}
            {...getRowProps(figures)}
          />
        ))}
      </RowGroup>
    </>
  );
}
