import type { FC, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDisplayedData } from '../../hooks/useDisplayedData';
import { useFormatter } from '../../hooks/useFormatter';
import { getUiLanguage } from '../../i18n/createI18n';
import {
  type SearchParams,
  type SearchResult,
  useSearchCatalogInfiniteQuery,
} from '../../store/catalogApi';
import { SPACING } from '../../theme';
import PagedList from '../PagedList';
import Section from '../Section';
import StaleDataBanner from '../states/StaleDataBanner';
import SearchResultRow from './SearchResultRow';

function getResultKey(result: SearchResult): string {
  return result.refId;
}

interface SearchResultListProps {
  params: SearchParams;
  emptyState: ReactElement;
  onSelect(result: SearchResult): void;
}

const SearchResultList: FC<SearchResultListProps> = ({
  params,
  emptyState,
  onSelect,
}) => {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const query = useSearchCatalogInfiniteQuery({
    ...params,
    preferredLanguage: getUiLanguage(i18n.language),
  });

  const page = useDisplayedData(query)?.pages[0];

  const getTitle = (): string | undefined => {
    if (!page?.totalCount) {
      return undefined;
    }
    if (!params.q) {
      return t('search.mostValuable');
    }
    return page.isPartialMatch
      ? t('search.closestMatches')
      : t('search.resultCount', {
          count: page.totalCount,
          formattedCount: formatter.formatNumber(page.totalCount),
        });
  };

  return (
    <>
      {query.currentData && <StaleDataBanner queries={[query]} />}
      <PagedList
        query={query}
        header={
          <View style={styles.header}>
            <Section title={getTitle()} />
          </View>
        }
        emptyState={emptyState}
        getKey={getResultKey}
        renderItem={(result, position) => (
          <SearchResultRow result={result} onSelect={onSelect} {...position} />
        )}
      />
    </>
  );
};

const styles = StyleSheet.create({
  header: { marginTop: -SPACING.sm, marginBottom: SPACING.sm },
});

export default SearchResultList;
