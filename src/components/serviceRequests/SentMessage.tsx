import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { useUser } from '@/hooks/useSession';
import type { MessageResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { MessageBubble } from './MessageBubble';

export const SentMessage = memo(function SentMessage({ message }: { message: MessageResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isOwn = useUser().id === message.authorId;
  const { authorName, authorRole } = message;
  const author =
    authorRole === 'manager' || authorRole === 'technician' || authorRole === 'guard'
      ? t(`serviceRequests.chat.${authorRole}Name`, { name: authorName })
      : authorName;

  return (
    <MessageBubble
      text={message.text}
      attachments={message.attachments}
      isOwn={isOwn}
      isInternal={message.isInternal}
    >
      <Text variant="meta" color="muted" className="px-1 text-[12px] leading-[16px]">
        {joinMeta(!isOwn && author, calendar.formatDateTime(message.createdAt))}
      </Text>
    </MessageBubble>
  );
});
