import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVaultSearch } from '../../hooks/useVaultSearch';
import {
  DEFAULT_LIST_QUERY,
  useGetVaultSummaryQuery,
} from '../../store/vaultApi';
import { SPACING } from '../../theme';
import type { VaultItem } from '../../types/vault';
import SearchField from '../forms/SearchField';
import EmptyState from '../states/EmptyState';
import StaleDataBanner from '../states/StaleDataBanner';
import EmptyVault from './EmptyVault';
import { useVaultList } from './useVaultList';
import VaultItemList from './VaultItemList';
import VaultItemRow from './VaultItemRow';

interface VaultItemPickerProps {
  /** Shown above the search field. */
  header?: ReactNode;
  onSelect(item: VaultItem): void;
}

/** The body of a Screen on which the user chooses one owned item. */
const VaultItemPicker: FC<VaultItemPickerProps> = ({ header, onSelect }) => {
  const { t } = useTranslation();
  const search = useVaultSearch();
  const query = useVaultList({
    ...DEFAULT_LIST_QUERY,
    q: search.query,
  });
  const summaryQuery = useGetVaultSummaryQuery();
  return (
    <>
      <StaleDataBanner queries={[query, summaryQuery]} />
      <VaultItemList
        query={query}
        header={
          <View style={styles.header}>
            {header}
            <SearchField {...search.fieldProps} />
          </View>
        }
        emptyState={
          search.query ? (
            <EmptyState
              icon="magnify"
              title={t('common.noMatches')}
              message={t('vault.list.noMatches')}
            />
          ) : (
            <EmptyVault />
          )
        }
        renderRow={item => (
          <VaultItemRow
            item={item}
            onPress={item.state === 'owned' ? onSelect : undefined}
          />
        )}
      />
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, marginBottom: SPACING.lg },
});

export default VaultItemPicker;
