import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState } from '../feedback/error-state';
import { QueryView } from '../feedback/query-view';
import { SkeletonCards } from '../feedback/skeleton';
import { usePullToRefresh } from '../layout/use-pull-to-refresh';
import type { PagedQuery } from '@/api';

/** A paged query, or a plain one whose data is an array. */
type ListQuery<Item> = Partial<Pick<PagedQuery<Item>, 'hasMore' | 'loadMore'>> & {
  data: readonly Item[] | undefined;
  error: unknown;
  refetch(): unknown;
};

export interface PagedListProps<Item> {
  query: ListQuery<Item>;
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactNode;
  empty: ReactNode;
  /** Scrolls with the rows: a search box, filters, totals. */
  header?: ReactNode;
  gap?: number;
}

const PADDING = { padding: 16 };
// A row that arrives at the top should be seen, not scrolled past.
const KEEP_SCROLL_OFFSET = { disabled: true };

export function PagedList<Item>({
  query,
  keyOf,
  renderItem,
  empty,
  header,
  gap = 10,
}: PagedListProps<Item>): ReactNode {
  const nextPage = query.error ? (
    <ErrorState error={query.error} onRetry={() => query.loadMore?.()} />
  ) : (
    <SkeletonCards count={1} />
  );
  return (
    <FlashList
      tabIndex={0}
      data={query.data}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      refreshControl={usePullToRefresh(query.refetch)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={PADDING}
      ListHeaderComponent={header ? <View className="gap-3 pb-4">{header}</View> : null}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={query.hasMore ? nextPage : null}
    />
  );
}
