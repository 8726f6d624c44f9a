import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StackScreen } from '@/components/ui/screens/StackScreen';
import type { RequestDetailResponse } from '@/http/generated/api.schemas';

import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { RequestHeaderCard } from './RequestHeaderCard';
import { RequestHistorySheet } from './RequestHistorySheet';
import { RequestMenuButton } from './RequestMenuButton';

export function RequestDetail({ request }: { request: RequestDetailResponse }) {
  const { t } = useTranslation();
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const isClosed = request.status === 'closed';

  return (
    <StackScreen
      isChat
      title={t('serviceRequests.numberedTitle', { number: request.number })}
      action={<RequestMenuButton request={request} onOpenHistory={() => setIsHistoryOpen(true)} />}
      offlineMessage={isClosed ? undefined : t('serviceRequests.chat.offline')}
      footer={<MessageComposer request={request} />}
    >
      <View className="px-4 pb-1">
        <RequestHeaderCard request={request} onPress={() => setIsHistoryOpen(true)} />
      </View>
      <MessageList request={request} />
      {isHistoryOpen && (
        <RequestHistorySheet request={request} onClose={() => setIsHistoryOpen(false)} />
      )}
    </StackScreen>
  );
}
