import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/content/Avatar';
import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { joinMeta } from '@/utils/text';

import { type Authored, formatAuthorOrigin } from './formatAuthor';

export function AuthorLine({ record, action }: { record: Authored; action?: ReactNode }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isEdited = 'editedAt' in record && !!record.editedAt;
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={record.authorName} isHighlighted={record.authorRole === 'manager'} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {record.authorName}
        </Text>
        <Text variant="meta" color="muted">
          {joinMeta(
            formatAuthorOrigin(t, record),
            calendar.formatDateTime(record.createdAt),
            isEdited && t('posts.edited'),
          )}
        </Text>
      </View>
      {action}
    </View>
  );
}
