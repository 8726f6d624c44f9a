import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Badge } from '@/components/ui/content/Badge';
import { Card } from '@/components/ui/content/Card';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import type { ReportResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { ReportActions } from './ReportActions';

export function ReportCard({ report }: { report: ReportResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { authorHouseNumber, commentId, postTitle } = report;
  const isOpen = report.status === 'open';
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge
          icon={Flag}
          tone={isOpen ? 'warning' : 'neutral'}
          label={t(`moderation.reasons.${report.reason}`)}
        />
        <Text variant="meta" color="muted">
          {calendar.formatAge(report.createdAt)}
        </Text>
      </View>
      <Touchable
        onPress={() => router.push(`/posts/${report.postId}`)}
        className="flex-row items-center gap-2 rounded-xl bg-inset p-3"
      >
        <View className="flex-1 gap-1">
          <Text variant="meta" color="muted">
            {joinMeta(
              report.authorName,
              authorHouseNumber && t('common.house', { number: authorHouseNumber }),
            )}
          </Text>
          <Text variant="label" numberOfLines={2}>
            {commentId ? t('moderation.queue.commentOn', { title: postTitle }) : postTitle}
          </Text>
          <Text numberOfLines={commentId ? undefined : 5}>{report.text}</Text>
          {report.isEdited && (
            <Text variant="meta" color="warning">
              {t('moderation.queue.edited')}
            </Text>
          )}
        </View>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </Touchable>
      <View>
        <Text variant="meta" color="muted">
          {t('moderation.queue.reportedBy', { name: report.reporterName })}
        </Text>
        {!!report.details && <Text>{report.details}</Text>}
      </View>
      {isOpen && <ReportActions report={report} />}
    </Card>
  );
}
