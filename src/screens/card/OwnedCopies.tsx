import { type FC, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import RowGroup from '../../components/RowGroup';
import Banner from '../../components/states/Banner';
import VaultItemRow from '../../components/vault/VaultItemRow';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useListVaultItemsInfiniteQuery } from '../../store/vaultApi';
import type { VaultItem } from '../../types/vault';

interface OwnedCopiesProps {
  refId: string;
}

const OwnedCopies: FC<OwnedCopiesProps> = ({ refId }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useListVaultItemsInfiniteQuery({ refId });
  const items = query.currentData?.pages.flatMap(page => page.items) ?? [];

  const handleItemPress = useCallback(
    (item: VaultItem) => navigation.navigate('EditItem', { itemId: item.id }),
    [navigation],
  );

  if (query.isError && !query.currentData) {
    return (
      <Banner
        tone="warning"
        message={t('card.copiesFailed')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  if (items.length === 0) {
    return null;
  }
  return (
    <RowGroup title={t('card.copies')}>
      {items.map(item => (
        <VaultItemRow key={item.id} item={item} onPress={handleItemPress} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('card.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </RowGroup>
  );
};

export default OwnedCopies;
