import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';

import { SectionLabel } from '@/components/ui/content/SectionLabel';
import { QueryView } from '@/components/ui/states/QueryView';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { Spinner } from '@/components/ui/states/Spinner';
import { GUTTER } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useRefresh } from '@/hooks/useRefresh';
import { usePalette } from '@/hooks/useTheme';
import { useViewability } from '@/hooks/useViewability';
import { isAccessError } from '@/http/errors';

import { GroupedItem } from './GroupedItem';

// Keeps a section label in view above the first item.
const VISIBLE_HEADER_HEIGHT = 48;

interface PagedListProps<Item> {
  /** From usePagedQuery, or any query whose data is an array. */
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Shown when the list has loaded and has no items; usually an EmptyState. */
  empty: ReactNode;
  /** `rows` groups Row items into cards; `cards` spaces out items that draw their own card. */
  layout?: 'rows' | 'cards';
  /** Consecutive items with the same label form a section. */
  getSectionLabel?: (item: Item) => string;
  /** Stands at the right of a section's label, and takes the section's first item. */
  renderSectionAction?: (item: Item) => ReactNode;
  /** Scrolls with the list; its children are 12 points apart. */
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: ReactNode;
  /** Replaces `query.refetch` for pull to refresh, when the header has queries of its own. */
  onRefresh?: () => Promise<unknown>;
  /** Scrolls to the top whenever it takes a new value, to show an addition to the header. */
  scrollToTopKey?: string;
  /** Scrolls to the end of the header whenever it takes a new value, to show a new first item. */
  scrollToFirstItemKey?: string;
}

/** A virtualized list with paging, pull to refresh, and every loading state. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  layout = 'rows',
  getSectionLabel,
  renderSectionAction,
  header,
  footer,
  skeleton = <RowsSkeleton />,
  onRefresh = query.refetch,
  scrollToTopKey,
  scrollToFirstItemKey,
}: PagedListProps<Item>) {
  const refreshProps = useRefresh(onRefresh);
  const bottomInset = useBottomInset();
  const palette = usePalette();
  const handleViewableItemsChanged = useViewability(query.setVisibleIds);
  const listRef = useRef<FlatList<Item>>(null);
  const headerHeightRef = useRef(0);
  const items = isAccessError(query.error) ? [] : (query.data ?? []);

  useEffect(() => {
    if (scrollToTopKey) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [scrollToTopKey]);

  useEffect(() => {
    if (scrollToFirstItemKey) {
      const offset = Math.max(headerHeightRef.current - VISIBLE_HEADER_HEIGHT, 0);
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
  }, [scrollToFirstItemKey]);

  function isSameSection(item: Item, otherItem: Item | undefined): boolean {
    return !!otherItem && getSectionLabel?.(item) === getSectionLabel?.(otherItem);
  }

  function renderListItem({ item, index }: { item: Item; index: number }): ReactElement {
    const isFirst = !isSameSection(item, items[index - 1]);
    return (
      <View>
        {isFirst && getSectionLabel && (
          <View className="flex-row flex-wrap items-center justify-between pb-3">
            <SectionLabel label={getSectionLabel(item)} />
            {renderSectionAction?.(item)}
          </View>
        )}
        {layout === 'rows' ? (
          <GroupedItem isFirst={isFirst} isLast={!isSameSection(item, items[index + 1])}>
            {renderItem(item)}
          </GroupedItem>
        ) : (
          <View className="pb-3">{renderItem(item)}</View>
        )}
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderListItem}
      onViewableItemsChanged={handleViewableItemsChanged}
      onEndReached={query.fetchMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<RefreshControl {...refreshProps} tintColor={palette.muted} />}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: GUTTER,
        paddingBottom: bottomInset + GUTTER,
      }}
      ListHeaderComponent={
        header ? (
          <View
            className="gap-3 pb-3"
            onLayout={(event) => (headerHeightRef.current = event.nativeEvent.layout.height)}
          >
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        <View className="gap-3">
          {query.isFetchingMore && <Spinner />}
          {footer}
        </View>
      }
    />
  );
}
