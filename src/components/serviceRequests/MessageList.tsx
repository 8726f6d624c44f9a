import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';

import { QueryView } from '@/components/ui/states/QueryView';
import { Spinner } from '@/components/ui/states/Spinner';
import { GUTTER } from '@/constants/theme';
import { type ChatEntry, useChat } from '@/hooks/serviceRequests/useChat';
import { useIsStaff } from '@/hooks/serviceRequests/useIsStaff';
import { useViewability } from '@/hooks/useViewability';
import type { RequestDetailResponse } from '@/http/generated/api.schemas';
import { useIsOffline } from '@/stores/useConnectionStore';

import { ChatSkeleton } from './ChatSkeleton';
import { MessageBubble } from './MessageBubble';
import { QueuedMessage } from './QueuedMessage';
import { RatingCard } from './RatingCard';
import { RequestNotices } from './RequestNotices';
import { ResolvedCard } from './ResolvedCard';
import { SentMessage } from './SentMessage';

function renderEntry({ item }: { item: ChatEntry }): ReactElement {
  return 'payload' in item ? <QueuedMessage item={item} /> : <SentMessage message={item} />;
}

/** An inverted list: its header is at the bottom, and older pages load at the top. */
export function MessageList({ request }: { request: RequestDetailResponse }) {
  const isStaff = useIsStaff();
  const isOffline = useIsOffline();
  const { query, entries } = useChat(request.id);
  const handleViewableItemsChanged = useViewability(query.setVisibleIds);
  const listRef = useRef<FlatList<ChatEntry>>(null);
  const newestQueuedId = entries.find((entry) => 'payload' in entry)?.clientId;

  useEffect(() => {
    if (newestQueuedId) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [newestQueuedId]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={entries}
      keyExtractor={(entry) => ('payload' in entry ? entry.clientId : entry.id)}
      renderItem={renderEntry}
      onViewableItemsChanged={handleViewableItemsChanged}
      onEndReached={query.fetchMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'flex-end',
        paddingHorizontal: GUTTER,
        paddingTop: 8,
      }}
      ListHeaderComponent={
        <View className="gap-2 pt-3">
          <RequestNotices request={request} />
          <RatingCard request={request} />
          {!isStaff && request.status === 'resolved' && !!request.closesAt && (
            <ResolvedCard requestId={request.id} closesAt={request.closesAt} />
          )}
        </View>
      }
      ListFooterComponent={
        isOffline && !query.data ? (
          <MessageBubble
            text={request.description}
            attachments={request.attachments}
            isOwn={!isStaff}
          />
        ) : (
          <View className={query.data ? undefined : 'pt-2'}>
            <QueryView query={query} skeleton={<ChatSkeleton />}>
              {() => query.isFetchingMore && <Spinner />}
            </QueryView>
          </View>
        )
      }
    />
  );
}
