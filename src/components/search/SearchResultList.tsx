import { type FC, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { SearchPage, SearchResult } from '../../store/catalogApi';
import { SPACING } from '../../theme';
import Section from '../Section';
import LoadingState from '../states/LoadingState';
import SearchResultRow from './SearchResultRow';

interface SearchResultListProps {
  pages: SearchPage[];
  /** The list scrolls to its top when this changes. */
  searchKey: string;
  /** Replaces the number of results as the heading. */
  title?: string;
  emptyState: ReactElement;
  isLoadingMore: boolean;
  onEndReached(): void;
  onSelect(result: SearchResult): void;
}

const SearchResultList: FC<SearchResultListProps> = ({
  pages,
  searchKey,
  title,
  emptyState,
  isLoadingMore,
  onEndReached,
  onSelect,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const listRef = useRef<FlatList<SearchResult>>(null);
  const [{ totalCount, isPartialMatch }] = pages;
  // A price load between two requests can move a result onto the next page too.
  const results = [
    ...new Map(
      pages.flatMap(page => page.items).map(item => [item.refId, item]),
    ).values(),
  ];
  const summary = isPartialMatch
    ? t('search.closestMatches')
    : t('search.resultCount', {
        count: totalCount,
        formattedCount: formatter.formatNumber(totalCount),
      });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  return (
    <FlatList
      ref={listRef}
      data={results}
      keyExtractor={result => result.refId}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        totalCount > 0 ? <Section title={title ?? summary} /> : null
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={isLoadingMore ? <LoadingState /> : null}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      renderItem={({ item, index }) => (
        <SearchResultRow
          result={item}
          isFirst={index === 0}
          isLast={index === results.length - 1}
          onSelect={onSelect}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: 0 },
  header: { paddingVertical: SPACING.sm },
});

export default SearchResultList;
