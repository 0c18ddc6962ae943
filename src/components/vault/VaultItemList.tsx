import { type FC, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SPACING } from '../../theme';
import type { Schemas } from '../../types/api';
import type { VaultItem, VaultListQuery } from '../../types/vault';
import Button from '../Button';
import ListCell from '../ListCell';
import ErrorState from '../states/ErrorState';
import LoadingState from '../states/LoadingState';
import type { QueryStatus } from '../states/StaleDataBanner';

// Both in viewport heights.
const WINDOW_SIZE = 9;
const NEXT_PAGE_THRESHOLD = 2;

interface ItemPages {
  pages: Array<Schemas['VaultItemPageDto']>;
}

interface VaultItemListProps {
  /** The result of `useListVaultItemsInfiniteQuery`. */
  query: QueryStatus & {
    data?: ItemPages;
    currentData?: ItemPages;
    originalArgs?: VaultListQuery;
    hasNextPage: boolean;
    fetchNextPage(): unknown;
  };
  /** Scrolls with the rows, and stays while they load or fail. */
  header?: ReactElement;
  emptyState: ReactElement | null;
  renderRow(item: VaultItem): ReactElement;
  /** Pull to refresh calls this in place of the query's `refetch`. */
  onRefresh?(): Promise<unknown>;
}

/** A virtualised list of vault items that loads the next page as it scrolls. */
const VaultItemList: FC<VaultItemListProps> = ({
  query,
  header,
  emptyState,
  renderRow,
  onRefresh = query.refetch,
}) => {
  const { t } = useTranslation();
  const refresh = useAsyncAction(async () => onRefresh());
  // The previous rows stay while another search or order loads.
  const data = query.isFetching ? query.data : query.currentData;
  const hasFailed = Boolean(query.error) && !query.isFetching;
  const items = useMemo(() => {
    // An item is on two pages if its price changed between their requests.
    const pageItems = data?.pages.flatMap(page => page.items) ?? [];
    return [...new Map(pageItems.map(item => [item.id, item])).values()];
  }, [data]);

  // Another search, filter or order starts at its first row.
  const listRef = useRef<FlatList<VaultItem>>(null);
  const listKey = JSON.stringify(query.originalArgs);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);

  const handleEndReached = (): void => {
    if (query.hasNextPage && !query.isFetching && !hasFailed) {
      query.fetchNextPage();
    }
  };

  const renderEmptyState = (): ReactElement | null => {
    if (query.currentData) {
      return emptyState;
    }
    return hasFailed ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <LoadingState />
    );
  };

  const renderFooter = (): ReactElement =>
    query.isFetching ? (
      <LoadingState />
    ) : (
      <Button
        label={t('vault.list.loadMore')}
        variant="text"
        onPress={query.fetchNextPage}
      />
    );

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListCell>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyState()}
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
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
});

export default VaultItemList;
