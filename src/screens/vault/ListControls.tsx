import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SelectChip from '../../components/forms/SelectChip';
import { DEFAULT_LIST_QUERY, useGetVaultSetsQuery } from '../../store/vaultApi';
import { SPACING } from '../../theme';
import type { VaultFilters } from '../../types/vault';

export const SORT_ORDERS = {
  highestValue: DEFAULT_LIST_QUERY,
  lowestValue: { sort: 'value', order: 'asc' },
  largestProfit: { sort: 'change', order: 'desc' },
  largestLoss: { sort: 'change', order: 'asc' },
  newest: { sort: 'added', order: 'desc' },
  oldest: { sort: 'added', order: 'asc' },
} as const;

export type SortName = keyof typeof SORT_ORDERS;

const SORT_NAMES = Object.keys(SORT_ORDERS) as SortName[];
const FLAGS = ['graded', 'sealed', 'estimated', 'unpriced', 'sold'] as const;

interface ListControlsProps {
  sortName: SortName;
  onSortChange(sortName: SortName): void;
  filters: VaultFilters;
  onFiltersChange(filters: VaultFilters): void;
}

const ListControls: FC<ListControlsProps> = ({
  sortName,
  onSortChange,
  filters,
  onFiltersChange,
}) => {
  const { t } = useTranslation();
  const sets = useGetVaultSetsQuery().data?.sets ?? [];
  const { sort, order } = SORT_ORDERS[sortName];
  return (
    <View style={styles.controls}>
      <SelectChip
        label={t('vault.sort.title')}
        valueLabel={`${t(`vault.sort.keys.${sort}`)} ${order === 'desc' ? '↓' : '↑'}`}
        options={SORT_NAMES.map(name => ({
          value: name,
          label: t(`vault.sort.orders.${name}`),
        }))}
        value={sortName}
        onChange={onSortChange}
        isHighlighted
      />
      <SelectChip
        label={t('vault.filter.title')}
        options={[
          { value: null, label: t('vault.filter.none') },
          ...FLAGS.map(flag => ({
            value: flag,
            label: t(`vault.filter.flags.${flag}`),
          })),
        ]}
        value={filters.filter ?? null}
        onChange={flag =>
          onFiltersChange({ ...filters, filter: flag ?? undefined })
        }
        isHighlighted={Boolean(filters.filter)}
      />
      <SelectChip
        label={t('vault.filter.set')}
        options={[
          { value: null, label: t('vault.filter.allSets') },
          ...sets.map(set => ({ value: set.setId, label: set.setName })),
        ]}
        value={filters.setId ?? null}
        onChange={setId =>
          onFiltersChange({ ...filters, setId: setId ?? undefined })
        }
        isHighlighted={Boolean(filters.setId)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

export default ListControls;
