import { type FC, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import SearchField from '../../components/forms/SearchField';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import EmptyState from '../../components/states/EmptyState';
import QueryView from '../../components/states/QueryView';
import EmptyVault from '../../components/vault/EmptyVault';
import { useVaultList } from '../../components/vault/useVaultList';
import VaultItemList from '../../components/vault/VaultItemList';
import VaultItemRow from '../../components/vault/VaultItemRow';
import { isWriteFound } from '../../domain/vaultListQuery';
import { isVaultEmpty } from '../../domain/vaultSummary';
import { isWriteToItem } from '../../domain/vaultWrites';
import { useOutboxEntries } from '../../hooks/useOutboxEntries';
import { useVaultRefresh } from '../../hooks/useVaultRefresh';
import { useVaultSearch } from '../../hooks/useVaultSearch';
import { useGetVaultSummaryQuery } from '../../store/vaultApi';
import { SPACING } from '../../theme';
import type { TabScreenProps } from '../../types/routes';
import type { VaultItem } from '../../types/vault';
import ListControls, { SORT_ORDERS, type SortName } from './ListControls';
import OutboxSection from './outbox/OutboxSection';
import TotalsBar from './TotalsBar';
import VaultMenu from './VaultMenu';

const VaultScreen: FC<TabScreenProps<'Vault'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { filter, setId } = route.params ?? {};
  const [sortName, setSortName] = useState<SortName>('highestValue');
  const [isSearching, setIsSearching] = useState(false);
  const search = useVaultSearch();
  const outboxEntries = useOutboxEntries();
  const summaryQuery = useGetVaultSummaryQuery();
  const listQuery = useVaultList({
    ...SORT_ORDERS[sortName],
    ...(filter && { [filter]: true }),
    setId,
    q: search.query,
  });
  const refreshVault = useVaultRefresh(listQuery);

  const handleOpenItem = useCallback(
    (item: VaultItem) => navigation.navigate('EditItem', { itemId: item.id }),
    [navigation],
  );
  const handleToggleSearch = (): void => {
    search.fieldProps.onChangeText('');
    setIsSearching(!isSearching);
  };
  const handleClearFilters = (): void => {
    search.fieldProps.onChangeText('');
    navigation.replaceParams({});
  };
  const hasPendingWrite = (item: VaultItem): boolean =>
    outboxEntries.some(
      ({ write, refusal }) => !refusal && isWriteToItem(write, item.id),
    );

  // A search also finds a card that was added offline.
  const shownEntries = isSearching
    ? outboxEntries.filter(
        ({ write }) => search.query && isWriteFound(write, search.query),
      )
    : outboxEntries;

  const noMatches =
    isSearching && shownEntries.length > 0 ? null : (
      <EmptyState
        icon="filter-outline"
        title={t('common.noMatches')}
        message={t(
          search.query ? 'vault.list.noMatches' : 'vault.list.noItems',
        )}
      >
        <Button
          variant="secondary"
          label={t('vault.list.showAll')}
          onPress={handleClearFilters}
        />
      </EmptyState>
    );
  const emptyVault = outboxEntries.length === 0 ? <EmptyVault /> : null;

  return (
    <Screen
      title={t('common.tabs.Vault')}
      actions={
        <>
          <IconButton
            icon={isSearching ? 'magnify-close' : 'magnify'}
            label={t(isSearching ? 'vault.closeSearch' : 'vault.list.search')}
            onPress={handleToggleSearch}
          />
          <IconButton
            icon="chart-donut"
            label={t('vault.insights')}
            onPress={() => navigation.navigate('Insights')}
          />
          <VaultMenu />
        </>
      }
    >
      <QueryView
        query={{ ...summaryQuery, refetch: refreshVault }}
        secondaryQueries={[listQuery]}
      >
        {summary => (
          <>
            {isSearching && (
              <View style={styles.search}>
                <SearchField autoFocus {...search.fieldProps} />
              </View>
            )}
            <VaultItemList
              query={listQuery}
              onRefresh={refreshVault}
              header={
                <View style={styles.header}>
                  {!isSearching && !isVaultEmpty(summary) && (
                    <TotalsBar
                      summary={summary}
                      onOpenList={flag =>
                        navigation.replaceParams({ filter: flag })
                      }
                    />
                  )}
                  <OutboxSection entries={shownEntries} />
                  {!isVaultEmpty(summary) && (
                    <ListControls
                      sortName={sortName}
                      onSortChange={setSortName}
                      filters={{ filter, setId }}
                      onFiltersChange={navigation.replaceParams}
                    />
                  )}
                </View>
              }
              emptyState={
                filter || setId || search.query ? noMatches : emptyVault
              }
              renderRow={item => (
                <VaultItemRow
                  item={item}
                  isPending={hasPendingWrite(item)}
                  onPress={handleOpenItem}
                />
              )}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  header: { gap: SPACING.sm, marginBottom: SPACING.sm },
});

export default VaultScreen;
