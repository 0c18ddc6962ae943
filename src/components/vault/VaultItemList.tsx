import type { FC, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme';
import type { VaultItem } from '../../types/vault';
import ListCell from '../ListCell';
import PagedList, { type PagedListProps } from '../PagedList';
import Banner from '../states/Banner';
import type { VaultList } from './useVaultList';

interface VaultItemListProps extends Omit<
  PagedListProps<VaultItem>,
  'getKey' | 'renderItem'
> {
  query: VaultList;
  renderRow(item: VaultItem): ReactElement;
}

function getItemId(item: VaultItem): string {
  return item.id;
}

const VaultItemList: FC<VaultItemListProps> = ({
  renderRow,
  header,
  ...listProps
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { partialCount } = listProps.query;
  return (
    <PagedList
      {...listProps}
      header={
        <>
          {header}
          {partialCount !== undefined && (
            <Banner
              tone="info"
              message={t('vault.list.partial', {
                number: formatter.formatNumber(partialCount),
              })}
              style={styles.banner}
            />
          )}
        </>
      }
      getKey={getItemId}
      renderItem={(item, position) => (
        <ListCell {...position}>{renderRow(item)}</ListCell>
      )}
    />
  );
};

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});

export default VaultItemList;
