import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { SearchFilters, SearchResult } from '../../store/catalogApi';
import { SPACING } from '../../theme';
import Button from '../Button';
import SearchField from '../forms/SearchField';
import EmptyState from '../states/EmptyState';
import SearchFilterBar from './SearchFilterBar';
import SearchResultList from './SearchResultList';

const DEBOUNCE_DELAY_MS = 120;
const MAX_QUERY_LENGTH = 100;

interface CatalogSearchProps {
  /** Keep its identity stable, so that typing does not render the rows again. */
  onSelect(result: SearchResult): void;
  initialText?: string;
  /** Leaves out sealed products and the type filter. */
  isCardsOnly?: boolean;
  autoFocus?: boolean;
}

/** A search field with filters and results. It fills its parent. */
const CatalogSearch: FC<CatalogSearchProps> = ({
  onSelect,
  initialText = '',
  isCardsOnly,
  autoFocus,
}) => {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [filters, setFilters] = useState<SearchFilters>({});
  const searchText = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);

  const emptyState = (
    <EmptyState
      icon="card-search-outline"
      title={t('common.noMatches')}
      message={t('search.noMatchesHint')}
    >
      {Object.values(filters).some(Boolean) && (
        <Button
          label={t('search.clearFilters')}
          onPress={() => setFilters({})}
        />
      )}
    </EmptyState>
  );

  return (
    <View style={styles.container}>
      <View style={styles.field}>
        <SearchField
          placeholder={t('search.placeholder')}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus={autoFocus}
          onChangeText={setText}
        />
      </View>
      <SearchFilterBar
        filters={filters}
        hasTypeFilter={!isCardsOnly}
        onChange={setFilters}
      />
      <SearchResultList
        params={{
          ...filters,
          q: searchText,
          type: isCardsOnly ? 'card' : filters.type,
        }}
        emptyState={emptyState}
        onSelect={onSelect}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  field: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});

export default CatalogSearch;
