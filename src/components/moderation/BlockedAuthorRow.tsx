import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { Avatar } from '@/components/ui/content/Avatar';
import { Text } from '@/components/ui/content/Text';
import { useUnblockAuthor } from '@/hooks/moderation/useBlockedAuthors';
import type { BlockedAuthorResponse } from '@/http/generated/api.schemas';

export function BlockedAuthorRow({ author }: { author: BlockedAuthorResponse }) {
  const { t } = useTranslation();
  const unblockAuthor = useUnblockAuthor();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-3 px-4 py-3">
      <Avatar name={author.authorName} />
      <View className="shrink grow basis-32">
        <Text variant="label">{author.authorName}</Text>
        {!!author.authorHouseNumber && (
          <Text variant="meta" color="muted">
            {t('common.house', { number: author.authorHouseNumber })}
          </Text>
        )}
      </View>
      <Button
        label={t('moderation.blocked.unblock')}
        variant="secondary"
        isCompact
        requiresNetwork
        isLoading={unblockAuthor.isPending}
        onPress={() => unblockAuthor.mutate(author.authorId)}
      />
    </View>
  );
}
