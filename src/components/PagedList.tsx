import { useScrollToTop } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useDisplayedData } from '../hooks/useDisplayedData';
import { SPACING } from '../theme';
import Button from './Button';
import LoadingState from './states/LoadingState';
import QueryPlaceholder from './states/QueryPlaceholder';
import type { QueryStatus } from './states/StaleDataBanner';

// Both in viewport heights.
const WINDOW_SIZE = 9;
const NEXT_PAGE_THRESHOLD = 2;

interface Pages<Item> {
  pages: Array<{ items: Item[] }>;
}

export interface PagedListProps<Item> {
  /** The result of an infinite query hook. */
  query: QueryStatus & {
    data?: Pages<Item>;
    currentData?: Pages<Item>;
    originalArgs?: unknown;
    hasNextPage: boolean;
    fetchNextPage(): unknown;
  };
  /** Scrolls with the rows, and stays while they load or fail. */
  header?: ReactElement;
  emptyState: ReactElement | null;
  getKey(item: Item): string;
  renderItem(
    item: Item,
    position: { isFirst: boolean; isLast: boolean },
  ): ReactElement;
  /** Pull to refresh calls this in place of the query's `refetch`. */
  onRefresh?(): unknown;
}

/** A virtualised list that loads the next page as it scrolls. */
const PagedList = <Item,>({
  query,
  header,
  emptyState,
  getKey,
  renderItem,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactNode => {
  const { t } = useTranslation();
  const refresh = useAsyncAction(async () => onRefresh());
  const data = useDisplayedData(query);
  const hasFailed = Boolean(query.error) && !query.isFetching;
  const items = useMemo(() => {
    // An item is on two pages if its sort key changed between their requests.
    const pageItems = data?.pages.flatMap(page => page.items) ?? [];
    return [...new Map(pageItems.map(item => [getKey(item), item])).values()];
  }, [data, getKey]);

  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);

  // Another search, filter or order starts at its first row.
  const listKey = JSON.stringify(query.originalArgs);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);

  const handleEndReached = (): void => {
    if (query.hasNextPage && !query.isFetching && !hasFailed) {
      query.fetchNextPage();
    }
  };

  const renderFooter = (): ReactElement =>
    query.isFetching ? (
      <LoadingState />
    ) : (
      <Button
        label={t('common.loadMore')}
        variant="text"
        onPress={query.fetchNextPage}
      />
    );

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        renderItem(item, {
          isFirst: index === 0,
          isLast: index === items.length - 1,
        })
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.currentData ? emptyState : <QueryPlaceholder query={query} />
      }
      ListFooterComponent={query.hasNextPage ? renderFooter() : null}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={refresh.run}
        />
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
});

export default PagedList;
